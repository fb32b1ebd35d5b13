import { Share } from "react-native";
import { shareSheet } from "./shareSheet";

test("shares the text as `message`, which both platforms read", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareSheet.shareText("topbunk://join/abc");

  expect(Share.share).toHaveBeenCalledWith({ message: "topbunk://join/abc" });
});
