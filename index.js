// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so these two imports come first.
import "react-native-get-random-values";
import "intl-pluralrules";
import { useEffect } from "react";
import { AppRegistry } from "react-native";
import once from "lodash/once";
import { createHttpClient } from "@api/httpClient";
import { syncNotificationsHeadless } from "@redux/notificationSync";
import { createAppStore } from "@redux/store";
import App from "./App";
import appConfig from "./app.json";
import { createDevice } from "./src/device";
import { getApiUrl } from "./src/device/apiUrl";
import {
  registerHeadlessFetchTask,
  startBackgroundFetch,
} from "./src/device/backgroundFetch";
import { registerNotificationEventHandlers } from "./src/device/notifications";

const apiUrl = getApiUrl();
const device = createDevice();
// The headless task and every mount of App share one store, so none overwrites what another has persisted.
const getAppStore = once(() =>
  createAppStore({ device, apiUrl, httpClient: createHttpClient(apiUrl) }),
);
const runBackgroundFetch = () => syncNotificationsHeadless(getAppStore());

// The system can call these with no screen mounted.
registerNotificationEventHandlers();
registerHeadlessFetchTask(runBackgroundFetch);

const PhoneApp = () => {
  useEffect(() => {
    startBackgroundFetch(runBackgroundFetch);
  }, []);

  return <App device={device} apiUrl={apiUrl} createStore={getAppStore} />;
};

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
