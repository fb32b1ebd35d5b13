import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes the screen reader speak `text` when it appears or changes. The alert role alone does not on a phone. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
