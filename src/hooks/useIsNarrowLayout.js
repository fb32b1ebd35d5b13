import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone or with enlarged text, where a row should drop what is optional. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
