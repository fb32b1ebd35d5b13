import { Platform } from "react-native";
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from "react-native-permissions";
import Geolocation from "@react-native-community/geolocation";
import storageKeys from "@utils/storageKeys";
import { storage } from "./storage";

// GPS needs no data connection. On Android it gives no position indoors, or with only the approximate permission.
const GPS_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 10_000,
  maximumAge: 10_000,
  distanceFilter: 5,
};
const NETWORK_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  // Android updates an approximate position only every 10 minutes.
  maximumAge: 600_000,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
});

function listPermissions() {
  // Android 12 ignores a request for the fine permission without the coarse one.
  return Platform.OS === "ios"
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

const toPosition = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

function readPosition(options) {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      (result) => resolve(toPosition(result)),
      () => resolve(null),
      options,
    );
  });
}

export const location = {
  /** @returns {Promise<"granted" | "denied" | "undetermined">} Shows no prompt. */
  async getPermissionStatus() {
    const results = Object.values(await checkMultiple(listPermissions()));
    if (results.includes(RESULTS.GRANTED)) {
      return "granted";
    }
    // Android reports the same result before the first prompt and after a refusal.
    const hasRequested = await storage.getItem(
      storageKeys.hasRequestedLocation,
    );
    return hasRequested ? "denied" : "undetermined";
  },

  /** @returns {Promise<"granted" | "denied">} */
  async requestPermission() {
    const results = Object.values(await requestMultiple(listPermissions()));
    if (results.includes(RESULTS.GRANTED)) {
      // A one-time grant expires, and the next visit to the map must then ask again.
      await storage.removeItem(storageKeys.hasRequestedLocation);
      return "granted";
    }
    await storage.setItem(storageKeys.hasRequestedLocation, "true");
    return "denied";
  },

  /** Resolves with `{ lat, lng }`, or with null when the phone finds no position in time. */
  async findPosition() {
    return (await readPosition(GPS_OPTIONS)) ?? readPosition(NETWORK_OPTIONS);
  },

  /** Calls `listener` with each new position. Returns the function that stops it. */
  watchPosition(listener) {
    let needsNetworkPosition = true;
    const watchId = Geolocation.watchPosition(
      (result) => {
        needsNetworkPosition = false;
        listener(toPosition(result));
      },
      // After an error, the last position stays.
      () => {},
      GPS_OPTIONS,
    );
    // iOS combines the sources itself, and there the library ends a watch when it reads one position.
    if (Platform.OS === "android") {
      readPosition(NETWORK_OPTIONS).then((position) => {
        if (position && needsNetworkPosition) {
          listener(position);
        }
      });
    }

    return () => {
      needsNetworkPosition = false;
      Geolocation.clearWatch(watchId);
    };
  },
};
