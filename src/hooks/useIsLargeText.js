import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.4;

/** True when the phone's text size leaves no room for text beside other text or a button. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
