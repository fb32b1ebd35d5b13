import Clipboard from "@react-native-clipboard/clipboard";
import { clipboard } from "./clipboard";

jest.mock("@react-native-clipboard/clipboard", () =>
  require("@react-native-clipboard/clipboard/jest/clipboard-mock"),
);

test("writes the text to the system clipboard", () => {
  clipboard.copyText("harbour2030");

  expect(Clipboard.setString).toHaveBeenCalledWith("harbour2030");
});
