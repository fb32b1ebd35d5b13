import CountBadge from "@components/CountBadge";
import { useStaffInboxCounts } from "../Inbox/useStaffInboxCounts";

const OpenReportBadge = ({ style }) => (
  <CountBadge count={useStaffInboxCounts()?.openReportCount} style={style} />
);

export default OpenReportBadge;
