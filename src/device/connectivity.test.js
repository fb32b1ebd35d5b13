import { AppState } from "react-native";
import NetInfo from "@react-native-community/netinfo";
import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])("reports the state %j as isReachable=%s", (state, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test("disables the reachability probe", () => {
  createConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test("reads the network state again on return from the background", () => {
  createConnectivity();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState("background");
  emitAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
