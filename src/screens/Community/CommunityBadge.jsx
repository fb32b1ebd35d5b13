import CountBadge from "@components/CountBadge";
import { isCommunityThread } from "@utils/threadKinds";
import { useUnreadCount } from "../Chat/useUnreadCount";

const CommunityBadge = () => (
  <CountBadge count={useUnreadCount(isCommunityThread)} />
);

export default CommunityBadge;
