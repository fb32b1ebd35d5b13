import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { useFocusEffect } from "@react-navigation/native";
import { useDevice } from "./useDevice";

/** `status` is "loading", "undetermined", "granted" or "denied". It follows a change in the phone's settings. */
export function useLocationAccess() {
  const { location } = useDevice();
  const [status, setStatus] = useState("loading");

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = () =>
        location.getPermissionStatus().then(setStatus);
      refreshStatus();
      const subscription = AppState.addEventListener(
        "change",
        (appState) => appState === "active" && refreshStatus(),
      );
      return () => subscription.remove();
    }, [location]),
  );

  const requestPermission = useCallback(async () => {
    const newStatus = await location.requestPermission();
    setStatus(newStatus);
    return newStatus;
  }, [location]);

  /** Asks for the permission if necessary. Rejects with LOCATION_DENIED or LOCATION_UNAVAILABLE. */
  async function requestPosition() {
    if ((await requestPermission()) === "denied") {
      throw { code: "LOCATION_DENIED" };
    }
    const position = await location.findPosition();
    if (!position) {
      throw { code: "LOCATION_UNAVAILABLE" };
    }
    return position;
  }

  return { status, requestPermission, requestPosition };
}
