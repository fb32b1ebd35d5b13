import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import storageKeys from "@utils/storageKeys";

const ACCOUNT_NAME = "topbunk";

const WRITE_OPTIONS = {
  // Readable during a background fetch, and left out of backups.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** The iOS Keychain outlives an uninstall, and `storage` does not. */
async function clearAfterInstall(storage) {
  if (await storage.getItem(storageKeys.hasLaunched)) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(
    services.map((service) => resetGenericPassword({ service })),
  );
  await storage.setItem(storageKeys.hasLaunched, "true");
}

/** The interface of `storage`, on Keychain and Keystore. */
export function createSecureStorage(storage) {
  const initialization = clearAfterInstall(storage);

  return {
    async getItem(key) {
      await initialization;
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await initialization;
      await setGenericPassword(ACCOUNT_NAME, value, {
        service: key,
        ...WRITE_OPTIONS,
      });
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
