import { TurboModuleRegistry } from "react-native";
import { createFakeDevice } from "../../test/device/createFakeDevice";

const entriesByService = new Map();

// Only the native module is replaced, so the library's own JavaScript and constants are in use.
const fakeKeychainModule = {
  setGenericPasswordForOptions: async (options, username, password) =>
    entriesByService.set(options.service, { options, username, password }),
  getGenericPasswordForOptions: async ({ service }) =>
    entriesByService.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    entriesByService.delete(service),
  getAllGenericPasswordServices: async () => [...entriesByService.keys()],
};
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockReturnValueOnce(fakeKeychainModule);
const { createSecureStorage } = require("./secureStorage");

const createNewInstallation = () =>
  createSecureStorage(createFakeDevice().storage);

beforeEach(() => entriesByService.clear());

test("returns null for a missing key", async () => {
  expect(await createNewInstallation().getItem("session")).toBeNull();
});

test("keeps a value across launches", async () => {
  const { storage } = createFakeDevice();
  await createSecureStorage(storage).setItem("session", "token");

  expect(await createSecureStorage(storage).getItem("session")).toBe("token");
});

test("discards the values of an earlier installation", async () => {
  await createNewInstallation().setItem("session", "token");

  expect(await createNewInstallation().getItem("session")).toBeNull();
});

test("removes only the given key", async () => {
  const secureStorage = createNewInstallation();
  await secureStorage.setItem("session", "token");
  await secureStorage.setItem("secureDrafts", "draft");

  await secureStorage.removeItem("session");

  expect([...entriesByService.keys()]).toEqual(["secureDrafts"]);
});

test("stores a value on this device only, readable without a prompt", async () => {
  await createNewInstallation().setItem("session", "token");

  expect(entriesByService.get("session").options).toMatchObject({
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });
});
