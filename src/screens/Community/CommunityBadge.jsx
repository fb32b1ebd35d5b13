import CountBadge from "@components/CountBadge";
import { useUnreadCount } from "../Chat/useUnreadCount";

const isCommunityThread = ({ kind }) =>
  kind === "hostel" || kind === "activity";

const CommunityBadge = () => (
  <CountBadge count={useUnreadCount(isCommunityThread)} />
);

export default CommunityBadge;
