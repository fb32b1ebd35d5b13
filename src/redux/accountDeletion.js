import {
  deletionAnswered,
  deletionQueued,
} from "./slices/accountDeletionSlice";
import { selectIsOffline } from "./slices/connectionSlice";
import { selectToken, signedOut } from "./slices/sessionSlice";

const OUTCOMES_BY_STATUS = {
  204: "deleted",
  401: "sessionExpired",
  409: "lastManager",
};

/**
 * Resolves with undefined when there is no final answer, as after a timeout or a 5xx.
 * The generated endpoint is not used, because it sends only the current session's token.
 */
async function sendDeletionRequest(httpClient, token) {
  const response = await httpClient
    .delete("/me", { headers: { Authorization: `Bearer ${token}` } })
    .catch((error) => error.response);
  return OUTCOMES_BY_STATUS[response?.status];
}

/** Deletes the account, or queues its deletion, and clears the phone. A refused last manager stays signed in. */
export function requestAccountDeletion() {
  return async (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    const outcome = selectIsOffline(getState())
      ? undefined
      : await sendDeletionRequest(httpClient, token);
    if (outcome === "lastManager") {
      throw Object.assign(new Error("DELETE /me answered status=409"), {
        code: "LAST_MANAGER_DELETION",
      });
    }

    dispatch(
      outcome ? deletionAnswered({ token, outcome }) : deletionQueued(token),
    );
    dispatch(signedOut());
  };
}

export function sendQueuedDeletions() {
  return async (dispatch, getState, { httpClient }) => {
    for (const token of getState().accountDeletion.queuedTokens) {
      const outcome = await sendDeletionRequest(httpClient, token);
      if (outcome) {
        dispatch(deletionAnswered({ token, outcome }));
      }
    }
  };
}
