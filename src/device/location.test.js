import { Platform } from "react-native";
import { checkMultiple, requestMultiple } from "react-native-permissions";
import Geolocation from "@react-native-community/geolocation";
import { location } from "./location";
import { storage } from "./storage";

jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/geolocation", () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const FINE = "android.permission.ACCESS_FINE_LOCATION";
const COARSE = "android.permission.ACCESS_COARSE_LOCATION";
const BOTH_DENIED = { [FINE]: "denied", [COARSE]: "denied" };
const NETWORK_RESULT = { coords: { latitude: -34.8, longitude: -56.1 } };

beforeEach(async () => {
  checkMultiple.mockResolvedValue(BOTH_DENIED);
  requestMultiple.mockResolvedValue(BOTH_DENIED);
  await storage.clear();
});

test.each([
  ["ios", ["ios.permission.LOCATION_WHEN_IN_USE"]],
  ["android", [FINE, COARSE]],
])("on %s, requests %j", async (platform, expected) => {
  jest.replaceProperty(Platform, "OS", platform);

  await location.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

test("the status is undetermined before the first prompt", async () => {
  expect(await location.getPermissionStatus()).toBe("undetermined");
});

test("the status is denied after a refusal", async () => {
  await location.requestPermission();

  expect(await location.getPermissionStatus()).toBe("denied");
});

test("approximate location counts as granted", async () => {
  checkMultiple.mockResolvedValue({ [FINE]: "denied", [COARSE]: "granted" });

  expect(await location.getPermissionStatus()).toBe("granted");
});

test("findPosition returns lat and lng", async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: -34.9, longitude: -56.2 } }),
  );

  expect(await location.findPosition()).toEqual({ lat: -34.9, lng: -56.2 });
});

test("findPosition returns null after a timeout", async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code: 3 }),
  );

  expect(await location.findPosition()).toBeNull();
});

test("findPosition returns the network's position when GPS has none", async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) =>
      enableHighAccuracy ? onError({ code: 2 }) : onSuccess(NETWORK_RESULT),
  );

  expect(await location.findPosition()).toEqual({ lat: -34.8, lng: -56.1 });
});

describe("a watch on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    Geolocation.getCurrentPosition.mockReset();
  });

  function startWatch() {
    const listener = jest.fn();
    location.watchPosition(listener);
    const [emitGpsResult] = Geolocation.watchPosition.mock.lastCall;
    const [emitNetworkResult] = Geolocation.getCurrentPosition.mock.lastCall;
    return { listener, emitGpsResult, emitNetworkResult };
  }

  test("reports the network's position before GPS has one", async () => {
    const { listener, emitNetworkResult } = startWatch();

    await emitNetworkResult(NETWORK_RESULT);

    expect(listener.mock.calls).toEqual([[{ lat: -34.8, lng: -56.1 }]]);
  });

  test("ignores the network's position after GPS has one", async () => {
    const { listener, emitGpsResult, emitNetworkResult } = startWatch();

    emitGpsResult({ coords: { latitude: -34.9, longitude: -56.2 } });
    await emitNetworkResult(NETWORK_RESULT);

    expect(listener.mock.calls).toEqual([[{ lat: -34.9, lng: -56.2 }]]);
  });
});

test("stopping a watch clears it", () => {
  const stopWatching = location.watchPosition(jest.fn());

  stopWatching();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
