import { getStateFromPath } from "@react-navigation/native";

const LINK_PREFIX = "topbunk://";
const LINK_PATTERNS = {
  screens: { joinToken: "join/:joinToken", hostelId: "hostel/:hostelId" },
};

/** Returns `{ joinToken }` for a booking's link, `{ hostelId }` for a poster's link, and null for other text. */
export function parseJoinLink(url) {
  if (!url?.startsWith(LINK_PREFIX)) {
    return null;
  }

  // React Native's URL class misparses custom schemes.
  const route = getStateFromPath(url.slice(LINK_PREFIX.length), LINK_PATTERNS)
    ?.routes[0];
  return route ? { [route.name]: route.params[route.name] } : null;
}
