export function createFakeBackgroundFetch() {
  return {};
}
