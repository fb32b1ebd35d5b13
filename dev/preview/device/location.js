// A street corner near the demo hostel. The browser's own position would be outside the bundled map.
const POSITION = { lat: -34.90755, lng: -56.20505 };

export const location = {
  async getPermissionStatus() {
    if (!sessionStorage.getItem("hasRequestedLocation")) {
      return "undetermined";
    }
    // The dev panel and the browser tests set this key.
    return sessionStorage.getItem("isLocationPermissionDenied") === "true"
      ? "denied"
      : "granted";
  },

  requestPermission() {
    sessionStorage.setItem("hasRequestedLocation", "true");
    return location.getPermissionStatus();
  },

  findPosition: async () => POSITION,

  watchPosition(listener) {
    listener(POSITION);
    return () => {};
  },
};
