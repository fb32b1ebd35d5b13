import { View } from "react-native";
import { createFakeFilePicker } from "./fakeFilePicker";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNotifications } from "./fakeNotifications";
import FakePaymentWebView from "./FakePaymentWebView";
import { createFakePlatformSignIn } from "./fakePlatformSignIn";
import FakeStreetMap from "./FakeStreetMap";

function createFakeStorage() {
  const valuesByKey = new Map();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
    removeItem: async (key) => valuesByKey.delete(key),
    readAllText: () => [...valuesByKey.values()].join("\n"),
  };
}

function createFakeConnectivity() {
  let isReachable = true;
  let currentListener;

  return {
    subscribe(listener) {
      currentListener = listener;
      listener(isReachable);
    },
    setReachable(value) {
      isReachable = value;
      currentListener?.(value);
    },
    /** Reports no network to the current listener only, and removes that listener. */
    disconnectListener() {
      currentListener?.(false);
      currentListener = undefined;
    },
  };
}

/** In-memory versions of the capabilities in src/device/index.js. */
export function createFakeDevice() {
  return {
    appInfo: { getVersion: () => "1.0.0" },
    clipboard: { copyText: jest.fn() },
    connectivity: createFakeConnectivity(),
    filePicker: createFakeFilePicker(),
    launchScreen: { hide: jest.fn() },
    links: {
      subscribe: () => () => {},
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    locale: {
      findBestLanguage: jest.fn(() => "en"),
      getCountryCode: jest.fn(() => "US"),
      getTimezone: () => "America/New_York",
      listCurrencies: () => ["USD"],
    },
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    platformSignIn: createFakePlatformSignIn(),
    secureStorage: createFakeStorage(),
    shareSheet: { shareText: jest.fn(async () => {}) },
    storage: createFakeStorage(),
    PaymentWebView: FakePaymentWebView,
    QrCamera: View,
    StreetMap: FakeStreetMap,
  };
}
