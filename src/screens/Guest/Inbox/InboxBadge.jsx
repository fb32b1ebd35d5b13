import CountBadge from "@components/CountBadge";
import { useUnreadCount } from "@screens/Chat/useUnreadCount";
import { isCommunityThread } from "@utils/threadKinds";

const isInboxThread = (thread) => !isCommunityThread(thread);

const InboxBadge = () => <CountBadge count={useUnreadCount(isInboxThread)} />;

export default InboxBadge;
