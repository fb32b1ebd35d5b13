import { api } from "@api";
import { signedOut } from "./slices/sessionSlice";

/** Revokes the session, then clears the phone. The phone is cleared also when the server is unreachable. */
export function signOut() {
  return async (dispatch) => {
    await dispatch(api.endpoints.revokeSession.initiate());
    dispatch(signedOut());
  };
}
