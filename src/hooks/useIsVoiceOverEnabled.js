import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

export function useIsVoiceOverEnabled() {
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => {
    if (Platform.OS !== "ios") {
      return undefined;
    }
    AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      "screenReaderChanged",
      setIsScreenReaderEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isScreenReaderEnabled;
}
