export function createFakeBackgroundFetch() {
  return { start: jest.fn(async () => {}) };
}
