import { createSlice } from "@reduxjs/toolkit";
import { REHYDRATE } from "redux-persist";
import { chatApi } from "@api/chatEndpoints";
import storageKeys from "@utils/storageKeys";
import { signedIn, signedOut } from "./sessionSlice";

/**
 * @typedef {object} OutboxMessage A message that the server has not acknowledged.
 * @property {string} id Stays the same across retries, so the server stores the message once.
 * @property {string} threadId
 * @property {string} authorId
 * @property {string} text
 * @property {string} createdAt
 * @property {"queued" | "sending" | "failed"} deliveryStatus
 * @property {string} [errorCode]
 */

const initialState = { messages: [] };

function failInterruptedMessages(state, { key, payload }) {
  if (key === storageKeys.outbox && payload?.messages) {
    state.messages = payload.messages.map((message) => ({
      errorCode: "NETWORK_ERROR",
      ...message,
      deliveryStatus: "failed",
    }));
  }
}

/** Like drafts, unsent messages survive an expired session, but not a sign-out or another user's sign-in. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    outboxMessageAdded(state, { payload: message }) {
      state.messages.push({ ...message, deliveryStatus: "queued" });
    },
    deliveryStatusChanged(state, { payload: { id, ...changes } }) {
      state.messages = state.messages.map((message) =>
        message.id === id ? { ...message, ...changes } : message,
      );
    },
    outboxMessageRemoved(state, { payload: id }) {
      const index = state.messages.findIndex((message) => message.id === id);
      if (index >= 0) {
        state.messages.splice(index, 1);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(REHYDRATE, failInterruptedMessages)
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: { user } }) => {
        state.messages = state.messages.filter(
          ({ authorId }) => authorId === user.id,
        );
      })
      // A send that timed out may still have been stored.
      .addMatcher(
        chatApi.endpoints.getThreadHistory.matchFulfilled,
        (state, { payload: history }) => {
          state.messages = state.messages.filter(
            ({ id }) => !history.messages.some((message) => message.id === id),
          );
        },
      ),
});

export const {
  outboxMessageAdded,
  deliveryStatusChanged,
  outboxMessageRemoved,
} = outboxSlice.actions;

/** @returns {OutboxMessage[]} Oldest first. */
export const selectOutboxMessages = (state) => state.outbox.messages;
