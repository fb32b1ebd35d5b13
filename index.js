// Hermes lacks crypto.getRandomValues and Intl.PluralRules, so these two imports come first.
import "react-native-get-random-values";
import "intl-pluralrules";
import { AppRegistry } from "react-native";
import App from "./App";
import appConfig from "./app.json";
import { createDevice } from "./src/device";
import { getApiUrl } from "./src/device/apiUrl";

const apiUrl = getApiUrl();
const device = createDevice({ apiUrl });

const PhoneApp = () => <App device={device} apiUrl={apiUrl} />;

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
