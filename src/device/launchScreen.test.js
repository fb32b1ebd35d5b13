import BootSplash from "react-native-bootsplash";
import { launchScreen } from "./launchScreen";

jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }));

test("fades the launch screen out", () => {
  launchScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
