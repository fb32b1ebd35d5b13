import { createSlice } from "@reduxjs/toolkit";
import { signedIn, signedOut } from "./sessionSlice";

const initialState = { userId: null, valuesByKey: {} };

/** Drafts survive an expired session for the same user, but not a sign-out or another user's sign-in. */
function createDraftsSlice(name) {
  return createSlice({
    name,
    initialState,
    reducers: {
      draftSaved(state, { payload: { key, values } }) {
        state.valuesByKey[key] = values;
      },
      draftCleared(state, { payload: key }) {
        delete state.valuesByKey[key];
      },
    },
    extraReducers: (builder) =>
      builder
        .addCase(signedOut, () => initialState)
        .addCase(signedIn, (state, { payload: { user } }) =>
          state.userId === user.id
            ? state
            : { ...initialState, userId: user.id },
        ),
    selectors: { selectDraft: (state, key) => state.valuesByKey[key] },
  });
}

export const draftsSlice = createDraftsSlice("drafts");

/** For drafts with a document number or birth date. Persisted to secure storage only. */
export const secureDraftsSlice = createDraftsSlice("secureDrafts");
