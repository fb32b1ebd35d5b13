const POSITION = { lat: -34.90755, lng: -56.20505 };

/** `promptResult` is the user's answer to the permission prompt. */
export function createFakeLocation({ promptResult = "granted" } = {}) {
  let permissionStatus = "undetermined";

  return {
    getPermissionStatus: async () => permissionStatus,
    requestPermission: jest.fn(async () => {
      permissionStatus = promptResult;
      return permissionStatus;
    }),
    findPosition: jest.fn(async () => POSITION),
    watchPosition: jest.fn((listener) => {
      listener(POSITION);
      return () => {};
    }),
  };
}
