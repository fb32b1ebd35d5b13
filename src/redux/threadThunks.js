import max from "lodash/max";
import { chatApi, selectThreadHistory } from "@api/chatEndpoints";
import {
  applyNewMessage,
  applyOlderPage,
  hasAllMessagesAfter,
  trimHistory,
} from "@api/threadHistory";
import { isCommunityThread } from "@utils/threadKinds";
import { outboxMessageRemoved } from "./slices/outboxSlice";

const replaceHistory = (threadId, history) =>
  chatApi.util.updateQueryData("getThreadHistory", { threadId }, () => history);

/** Makes a subscribed thread fetch its changes. */
export const catchUpThread = ({ threadId }) =>
  chatApi.util.invalidateTags([{ type: "messages", id: threadId }]);

/**
 * Counts a community message locally, because a refetch would cost one request per guest.
 * For a private thread the server invalidates the counts.
 */
const incrementUnreadCount = (threadId) => (dispatch, getState) => {
  for (const queryArguments of chatApi.util.selectCachedArgsForQuery(
    getState(),
    "getUnreadCounts",
  )) {
    dispatch(
      chatApi.util.updateQueryData(
        "getUnreadCounts",
        queryArguments,
        ({ threads }) => {
          const thread = threads.find(({ id }) => id === threadId);
          if (thread && isCommunityThread(thread)) {
            thread.unreadCount += 1;
          }
        },
      ),
    );
  }
};

/** Caches a message from the socket or from the response to a send. */
export const receiveMessage = (message) => (dispatch, getState) => {
  const { id, threadId, authorId, changeSequence } = message;
  const history = selectThreadHistory(getState(), threadId);

  if (history) {
    dispatch(replaceHistory(threadId, applyNewMessage(history, message)));
  }
  // Without a history, a first load that is in progress may have missed this message.
  if (!history || changeSequence > history.latestSequence + 1) {
    dispatch(catchUpThread({ threadId }));
  }

  const isOwnMessage = authorId === getState().session.userId;
  dispatch(
    isOwnMessage ? outboxMessageRemoved(id) : incrementUnreadCount(threadId),
  );
};

/** The hidden message may have been unread. */
export const receiveMessageHide =
  ({ threadId }) =>
  (dispatch) => {
    dispatch(catchUpThread({ threadId }));
    dispatch(chatApi.util.invalidateTags(["unreadCounts"]));
  };

export const loadOlderMessages = (threadId) => async (dispatch, getState) => {
  const cursor = selectThreadHistory(getState(), threadId).messages.at(
    -1,
  ).sequence;
  const page = await dispatch(
    chatApi.endpoints.listMessages.initiate(
      { id: threadId, cursor },
      { subscribe: false, forceRefetch: true },
    ),
  ).unwrap();

  const history = selectThreadHistory(getState(), threadId);
  if (!history?.hasOlderMessages) {
    return;
  }
  // A change that arrived during the request may concern this page, or may have trimmed the history.
  const isPageStale =
    page.latestSequence < history.latestSequence ||
    history.messages.at(-1).sequence !== cursor;
  await dispatch(
    isPageStale
      ? loadOlderMessages(threadId)
      : replaceHistory(threadId, applyOlderPage(history, page)),
  );
};

/** Loads older pages until the history holds every message after `sequence`. */
export const loadMessagesAfter =
  ({ threadId, sequence }) =>
  async (dispatch, getState) => {
    while (
      !hasAllMessagesAfter(selectThreadHistory(getState(), threadId), sequence)
    ) {
      await dispatch(loadOlderMessages(threadId));
    }
  };

export const discardOlderMessages = (threadId) =>
  chatApi.util.updateQueryData("getThreadHistory", { threadId }, (history) =>
    trimHistory(history),
  );

export const advanceLastReadSequence = ({ threadId, sequence }) =>
  chatApi.util.updateQueryData("getThreadHistory", { threadId }, (history) => {
    history.lastReadSequence = max([history.lastReadSequence, sequence]);
  });
