export function createFakeNotifications() {
  return {
    getPermissionStatus: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
    openSettings: jest.fn(async () => {}),
    createChannels: jest.fn(async () => {}),
    display: jest.fn(async () => {}),
    replaceReminders: jest.fn(async () => {}),
    cancelThread: jest.fn(async () => {}),
    cancelAll: jest.fn(async () => {}),
    subscribeToPresses: jest.fn(() => () => {}),
  };
}
