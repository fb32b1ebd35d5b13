import { useCallback, useState } from "react";
import { useFocusEffect } from "@react-navigation/native";
import { useDevice } from "./useDevice";

/** Returns the phone's position, or null. GPS runs only while `isEnabled` and the screen has focus. */
export function useWatchedPosition(isEnabled) {
  const { location } = useDevice();
  const [position, setPosition] = useState(null);

  useFocusEffect(
    useCallback(
      () => (isEnabled ? location.watchPosition(setPosition) : undefined),
      [isEnabled, location],
    ),
  );

  return isEnabled ? position : null;
}
