export function createFakePlatformSignIn() {
  return {};
}
