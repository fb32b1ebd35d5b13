import CountBadge from "@components/CountBadge";
import { useUnresolvedAlertsQuery } from "./useUnresolvedAlertsQuery";

const OpenAlertBadge = () => {
  const alerts = useUnresolvedAlertsQuery().currentData?.items ?? [];

  return (
    <CountBadge
      count={alerts.filter(({ status }) => status === "open").length}
    />
  );
};

export default OpenAlertBadge;
