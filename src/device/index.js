import { appInfo } from "./appInfo";
import QrCamera from "./camera/QrCamera";
import { clipboard } from "./clipboard";
import { createConnectivity } from "./connectivity";
import { filePicker } from "./filePicker";
import { launchScreen } from "./launchScreen";
import { links } from "./links";
import { locale } from "./locale";
import { location } from "./location";
import StreetMap from "./map/StreetMap";
import { notifications } from "./notifications";
import PaymentWebView from "./PaymentWebView";
import { photoPicker } from "./photoPicker";
import { platformSignIn } from "./platformSignIn";
import { createSecureStorage } from "./secureStorage";
import { shareSheet } from "./shareSheet";
import { storage } from "./storage";

/** Returns every native capability. Screens reach it through useDevice. */
export function createDevice() {
  return {
    appInfo,
    clipboard,
    connectivity: createConnectivity(),
    filePicker,
    launchScreen,
    links,
    locale,
    location,
    notifications,
    photoPicker,
    platformSignIn,
    secureStorage: createSecureStorage(storage),
    shareSheet,
    storage,
    PaymentWebView,
    QrCamera,
    StreetMap,
  };
}
