import { getDirectionsUrl } from "@utils/directionsUrl";
import { showErrorToast } from "@utils/toasts";
import { useDevice } from "./useDevice";

/** Opens the phone's browser, maps, phone and mail apps, and says so when it has none. */
export function useExternalApps() {
  const { links } = useDevice();
  const openUrl = (url) =>
    links
      .openUrl(url)
      .catch(() => showErrorToast({ code: "EXTERNAL_APP_UNAVAILABLE" }));

  return {
    openUrl,
    openDirections: (destination) => openUrl(getDirectionsUrl(destination)),
    // In "+44 (0)20 7946 0000", the trunk prefix in parentheses is not dialled.
    openDialer: (phone) => openUrl(`tel:${phone.replace(/\(0\)|[^\d+]/g, "")}`),
    openMailComposer: (email) => openUrl(`mailto:${email}`),
  };
}
