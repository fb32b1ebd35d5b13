import { configure } from "@testing-library/react-native";

require("react-native-reanimated").setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// react-native-element-dropdown opens only after measureInWindow calls its callback.
const { measureInWindow } =
  require("@react-native/jest-preset/jest/MockNativeMethods").default;
measureInWindow.mockImplementation((callback) => callback(0, 0, 390, 48));

// A screen's modules load when it first opens, which is slow with a cold transform cache.
configure({ asyncUtilTimeout: 60_000 });

// Responses and socket events from the fake API arrive at any time, so they cannot be wrapped in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
