import { Platform } from "react-native";

/** Returns the link that hands a destination to Apple Maps on iOS, or to the user's maps app on Android. */
export function getDirectionsUrl({ lat, lng, title }) {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URI.
  const label = encodeURIComponent(title)
    .replace(/\(/g, "%28")
    .replace(/\)/g, "%29");

  return Platform.OS === "android"
    ? `geo:${coordinates}?q=${coordinates}(${label})`
    : `https://maps.apple.com/?daddr=${coordinates}&q=${label}`;
}
