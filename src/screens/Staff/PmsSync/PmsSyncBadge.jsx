import { useTranslation } from "react-i18next";
import { api } from "@api";
import Badge from "@components/Badge";
import { useCurrentHostel } from "@hooks/useAccount";

const TONES = { pending: "warning", synced: "success", failed: "error" };

/** For staff mode. A pending item reads "PMS not connected" while the hostel has no connection. */
const PmsSyncBadge = ({ status }) => {
  const { t } = useTranslation();
  // Reads the Dashboard tab's cache entry, so that a badge in each list row starts no request.
  const { data: dashboard } = api.endpoints.getDashboard.useQueryState({
    hostelId: useCurrentHostel().id,
  });
  const shownStatus =
    status === "pending" && dashboard?.pms.isConnected === false
      ? "notConnected"
      : status;

  return (
    <Badge
      tone={TONES[shownStatus]}
      label={t(`pmsSync.status.${shownStatus}`)}
    />
  );
};

export default PmsSyncBadge;
