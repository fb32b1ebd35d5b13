import { draftsSlice } from "@redux/slices/draftsSlice";

const getDraftKey = (threadId) => `message:${threadId}`;

export const selectMessageDraft = (state, threadId) =>
  draftsSlice.selectors.selectDraft(state, getDraftKey(threadId))?.text ?? "";

export function saveMessageDraft({ threadId, text }) {
  const key = getDraftKey(threadId);
  return text
    ? draftsSlice.actions.draftSaved({ key, values: { text } })
    : draftsSlice.actions.draftCleared(key);
}

/** Adds `text` after what the user has typed, unless the draft already has it. */
export const appendToMessageDraft =
  ({ threadId, text }) =>
  (dispatch, getState) => {
    const draftText = selectMessageDraft(getState(), threadId);
    if (!draftText.includes(text)) {
      dispatch(
        saveMessageDraft({
          threadId,
          text: `${draftText.trim()} ${text}`.trimStart(),
        }),
      );
    }
  };
