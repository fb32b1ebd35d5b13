import storageKeys from "@utils/storageKeys";
import { writePersistedState } from "../../test/persistedState";
import { removeAppData, secureStorage, storage } from "./device/storage";

/** Replaces the tab's app data with the session in the URL's `token` and `userId` parameters, if any. */
export function applySessionFromUrl() {
  const { token, userId } = Object.fromEntries(
    new URLSearchParams(window.location.search),
  );
  if (!token) {
    return;
  }

  removeAppData();
  writePersistedState(secureStorage, storageKeys.session, { token, userId });
  writePersistedState(storage, storageKeys.preferences, {
    hasCompletedOnboarding: true,
  });
  // A reload then restarts the app with what it has stored.
  window.history.replaceState(null, "", window.location.pathname);
}
