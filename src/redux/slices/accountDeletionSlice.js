import { createSlice } from "@reduxjs/toolkit";
import { signedIn } from "./sessionSlice";

function clearOutcome(state) {
  state.outcome = null;
}

/** Survives a sign-out, and is persisted to secure storage. */
export const accountDeletionSlice = createSlice({
  name: "accountDeletion",
  initialState: {
    // The session tokens of the deletions that the server has not answered.
    queuedTokens: [],
    // The latest answer: "deleted", "sessionExpired" or "lastManager".
    outcome: null,
  },
  reducers: {
    deletionQueued(state, { payload: token }) {
      state.queuedTokens.push(token);
      state.outcome = null;
    },
    deletionAnswered(state, { payload: { token, outcome } }) {
      state.queuedTokens = state.queuedTokens.filter(
        (queuedToken) => queuedToken !== token,
      );
      state.outcome = outcome;
    },
    deletionOutcomeDismissed: clearOutcome,
  },
  extraReducers: (builder) => builder.addCase(signedIn, clearOutcome),
  selectors: {
    selectIsDeletionQueued: (state) => state.queuedTokens.length > 0,
    selectDeletionOutcome: (state) => state.outcome,
  },
});

export const { deletionQueued, deletionAnswered, deletionOutcomeDismissed } =
  accountDeletionSlice.actions;

export const { selectIsDeletionQueued, selectDeletionOutcome } =
  accountDeletionSlice.selectors;
