import { NativeModules } from "react-native";

const DEV_API_PORT = 3000;

/** A debug build uses the computer that serves its bundle. A release build has TOPBUNK_API_URL compiled in. */
export function getApiUrl() {
  if (!__DEV__) {
    return process.env.TOPBUNK_API_URL;
  }
  const { hostname } = new URL(
    NativeModules.SourceCode.getConstants().scriptURL,
  );
  return `http://${hostname}:${DEV_API_PORT}`;
}
