import CountBadge from "@components/CountBadge";
import { useDashboardQuery } from "../Dashboard/useDashboardQuery";

const PendingCheckInBadge = () => (
  <CountBadge count={useDashboardQuery().currentData?.pendingCheckInCount} />
);

export default PendingCheckInBadge;
