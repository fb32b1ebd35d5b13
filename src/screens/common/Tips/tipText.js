import { t } from "i18next";
import { formatDistance } from "@utils/positions";

/** "250 m from hostel" */
export function formatDistanceFromHostel(meters) {
  return t("tip.distanceFromHostel", { distance: formatDistance(meters) });
}
