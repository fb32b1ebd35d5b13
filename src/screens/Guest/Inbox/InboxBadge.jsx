import CountBadge from "@components/CountBadge";
import { useUnreadCount } from "@screens/Chat/useUnreadCount";

const isInboxThread = ({ kind }) => kind === "staff" || kind === "request";

const InboxBadge = () => <CountBadge count={useUnreadCount(isInboxThread)} />;

export default InboxBadge;
