const PREFIXES = { storage: "storage:", secureStorage: "secureStorage:" };

// sessionStorage is per tab, so each tab is a separate phone.
function createTabStorage(prefix) {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
  };
}

export const storage = createTabStorage(PREFIXES.storage);
export const secureStorage = createTabStorage(PREFIXES.secureStorage);

/** Removes the app's data and keeps the stand-ins' own settings. */
export function removeAppData() {
  const appKeys = Object.keys(sessionStorage).filter((key) =>
    Object.values(PREFIXES).some((prefix) => key.startsWith(prefix)),
  );
  appKeys.forEach((key) => sessionStorage.removeItem(key));
}
