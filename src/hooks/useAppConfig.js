import { useSelector } from "react-redux";
import { api } from "@api";

/**
 * Refetches the server's settings and returns the last ones that this phone received, or null.
 * @returns {import("@api/generated/schema").AppConfig | null}
 */
export function useAppConfig() {
  api.endpoints.getAppConfig.useQuerySubscription();
  return useSelector((state) => state.preferences.appConfig);
}
