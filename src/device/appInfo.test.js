import { appInfo } from "./appInfo";

jest.mock("react-native-device-info", () => ({ getVersion: () => "1.4.0" }));

test("returns the version of the native build", () => {
  expect(appInfo.getVersion()).toBe("1.4.0");
});
