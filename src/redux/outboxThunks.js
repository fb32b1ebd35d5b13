import { v4 as generateUuid } from "uuid";
import { api } from "@api";
import {
  deliveryStatusChanged,
  outboxMessageAdded,
  selectOutboxMessages,
} from "./slices/outboxSlice";
import { receiveMessage } from "./threadThunks";

/** Sends a thread's queued messages one at a time, which keeps their order. */
const flushOutbox = (threadId) => async (dispatch, getState) => {
  const findMessage = (status) =>
    selectOutboxMessages(getState()).find(
      (message) =>
        message.threadId === threadId && message.deliveryStatus === status,
    );

  while (findMessage("queued") && !findMessage("sending")) {
    const { id, text } = findMessage("queued");
    dispatch(deliveryStatusChanged({ id, deliveryStatus: "sending" }));

    const { data: message, error } = await dispatch(
      api.endpoints.sendMessage.initiate(
        { id: threadId, body: { id, text } },
        { track: false },
      ),
    );
    dispatch(
      error
        ? deliveryStatusChanged({
            id,
            deliveryStatus: "failed",
            errorCode: error.code,
          })
        : receiveMessage(message),
    );
  }
};

export const enqueueMessage =
  ({ threadId, text }) =>
  (dispatch, getState) => {
    dispatch(
      outboxMessageAdded({
        id: generateUuid(),
        threadId,
        authorId: getState().session.userId,
        text,
        createdAt: new Date().toISOString(),
      }),
    );
    dispatch(flushOutbox(threadId));
  };

export const retryMessage =
  ({ id, threadId }) =>
  (dispatch) => {
    dispatch(deliveryStatusChanged({ id, deliveryStatus: "queued" }));
    dispatch(flushOutbox(threadId));
  };
