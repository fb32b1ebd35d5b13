import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOffline } from "./useIsOffline";

/** Returns how far the status bar overlaps a Screen with `hasHero`. Offline, the banner takes that space. */
export function useHeroTopInset() {
  const insets = useSafeAreaInsets();
  return useIsOffline() ? 0 : insets.top;
}
