import { useEffect, useRef } from "react";
import { useDispatch } from "react-redux";
import { useGetThreadHistoryQuery } from "@api/chatEndpoints";
import Column from "@components/Column";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useSuppressThreadNotifications } from "@hooks/useSuppressThreadNotifications";
import { enqueueMessage } from "@redux/outboxThunks";
import { discardOlderMessages } from "@redux/threadThunks";
import ChatSkeleton from "./ChatSkeleton";
import MessageComposer from "./MessageComposer";
import MessageList from "./MessageList";
import ReadOnlyNotice from "./ReadOnlyNotice";
import { useMarkThreadRead } from "./useMarkThreadRead";
import { useMessageRows } from "./useMessageRows";
import { useUnreadBoundary } from "./useUnreadBoundary";

/**
 * The messages and composer of a thread of any kind. Give it a `key` when `threadId` can change.
 * @param {boolean} [props.isCommunity] For hostel and activity threads: adds the house rules and moderation.
 * @param {React.ReactNode} [props.intro] Sits above the first message, in place of `emptyState`.
 * @param {React.ReactNode} [props.composerAccessory] Sits before the text input.
 */
const ChatView = ({
  threadId,
  placeholder,
  isCommunity = false,
  intro,
  emptyState,
  composerAccessory,
}) => {
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const historyQuery = useGetThreadHistoryQuery({ threadId });
  const history = getVisibleData(historyQuery);
  const unreadBoundary = useUnreadBoundary({
    history,
    fetchedAtMs: historyQuery.fulfilledTimeStamp,
    isCommunity,
  });
  const rows = useMessageRows({ threadId, history, unreadBoundary });
  const postRestriction = history?.postRestriction;
  const hasLoadFailed = !history && historyQuery.isError;

  useSuppressThreadNotifications(threadId);
  useMarkThreadRead(threadId, history);
  useEffect(
    () => () => dispatch(discardOlderMessages(threadId)),
    [dispatch, threadId],
  );

  function sendText(text) {
    dispatch(enqueueMessage({ threadId, text }));
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <Column isFlexible>
      {rows.length > 0 || history?.hasOlderMessages ? (
        <MessageList
          listRef={listRef}
          threadId={threadId}
          rows={rows}
          hasOlderMessages={history.hasOlderMessages}
          unreadBoundary={unreadBoundary}
          isCommunity={isCommunity}
          intro={intro}
        />
      ) : (
        <ScreenScrollView>
          {intro}
          <QueryContent query={historyQuery} skeleton={<ChatSkeleton />}>
            {() => emptyState}
          </QueryContent>
        </ScreenScrollView>
      )}
      {postRestriction && <ReadOnlyNotice postRestriction={postRestriction} />}
      {!postRestriction && !hasLoadFailed && (
        <MessageComposer
          threadId={threadId}
          placeholder={placeholder}
          isCommunity={isCommunity}
          isDisabled={!history}
          accessory={composerAccessory}
          onSend={sendText}
        />
      )}
    </Column>
  );
};

export default ChatView;
