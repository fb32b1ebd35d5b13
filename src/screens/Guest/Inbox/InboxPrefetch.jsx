import { api } from "@api";
import { chatApi } from "@api/chatEndpoints";
import { useActiveStay } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { useUnreadCountSubscription } from "@screens/Chat/useUnreadCount";

const PREFETCHED_REQUEST_COUNT = 10;

const ThreadPrefetch = ({ threadId }) => {
  chatApi.endpoints.getThreadHistory.useQuerySubscription({ threadId });
  return null;
};

const CommunityPrefetch = ({ hostelId }) => {
  const activities =
    usePagedQuery(api.endpoints.listActivitiesPages, { hostelId }).currentData
      ?.items ?? [];
  const threadIds = [
    hostelId,
    ...activities
      .filter(({ isMember }) => isMember)
      .map(({ threadId }) => threadId),
  ];

  return threadIds.map((threadId) => (
    <ThreadPrefetch key={threadId} threadId={threadId} />
  ));
};

/** Keeps Inbox and Community cached and current from any screen, so that they open offline. */
const InboxPrefetch = () => {
  const {
    id: stayId,
    bookingId,
    hostelId,
    staffThreadId,
    accessStatus,
  } = useActiveStay();
  const requests =
    usePagedQuery(api.endpoints.listRequestsPages, { stayId }).currentData
      ?.items ?? [];
  usePagedQuery(api.endpoints.listBookingNotesPages, { id: bookingId });
  useUnreadCountSubscription();

  return (
    <>
      <ThreadPrefetch threadId={staffThreadId} />
      {requests.slice(0, PREFETCHED_REQUEST_COUNT).map(({ threadId }) => (
        <ThreadPrefetch key={threadId} threadId={threadId} />
      ))}
      {accessStatus !== "cancelled" && (
        <CommunityPrefetch hostelId={hostelId} />
      )}
    </>
  );
};

export default InboxPrefetch;
