import packageInfo from "../../../package.json";
import { createConnectivity } from "./connectivity";
import { filePicker } from "./filePicker";
import { links } from "./links";
import { locale } from "./locale";
import { location } from "./location";
import { notifications } from "./notifications";
import PaymentWebView from "./PaymentWebView";
import { photoPicker } from "./photoPicker";
import { platformSignIn } from "./platformSignIn";
import QrCamera from "./QrCamera";
import { secureStorage, storage } from "./storage";
import StreetMap from "./StreetMap";

/** The browser's stand-ins for the capabilities in src/device/index.js. */
export function createBrowserDevice() {
  return {
    appInfo: { getVersion: () => packageInfo.version },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    connectivity: createConnectivity(),
    filePicker,
    launchScreen: { hide() {} },
    links,
    locale,
    location,
    notifications,
    photoPicker,
    platformSignIn,
    secureStorage,
    shareSheet: { shareText: async (text) => window.prompt("Share", text) },
    storage,
    PaymentWebView,
    QrCamera,
    StreetMap,
  };
}
