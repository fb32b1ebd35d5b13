import { getVersion } from "react-native-device-info";

export const appInfo = { getVersion };
