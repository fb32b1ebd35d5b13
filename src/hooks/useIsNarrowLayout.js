import { useWindowDimensions } from "react-native";
import { sizes } from "@assets/scales";

/** True on a small phone or with enlarged text, where a row should drop what is optional. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowScreen;
}
