import { openSocket } from "@api/socket";
import { sessionExpired } from "@api/baseQuery";
import { socketStatusChanged } from "./slices/connectionSlice";
import { CACHE_UPDATES_BY_EVENT, socketEventReceived } from "./socketEvents";

/** The token that the socket should be open with, or null when it should be closed. */
const selectSocketToken = ({ session, connection }) =>
  connection.isNetworkReachable ? session.token : null;

function needsNewSocket(action, state, previousState) {
  // After the background, the socket may be in a long backoff delay, or closed without having reported it.
  const isResuming =
    previousState.connection.isInBackground && !state.connection.isInBackground;
  return (
    isResuming || selectSocketToken(state) !== selectSocketToken(previousState)
  );
}

function forwardSocketEvents(socket, dispatch) {
  socket.on("connect", () => dispatch(socketStatusChanged({ isDown: false })));

  socket.on("connect_error", (error) => {
    dispatch(
      error.message === "UNAUTHENTICATED"
        ? sessionExpired()
        : socketStatusChanged({ isDown: true }),
    );
  });

  socket.on("disconnect", (reason) => {
    dispatch(socketStatusChanged({ isDown: true }));
    // Socket.IO does not reconnect after this reason. The next handshake tells whether the session has ended.
    if (reason === "io server disconnect") {
      socket.connect();
    }
  });

  socket.onAny((name, payload) => {
    if (name in CACHE_UPDATES_BY_EVENT) {
      dispatch(CACHE_UPDATES_BY_EVENT[name](payload));
    }
    dispatch(socketEventReceived({ name, payload }));
  });
}

/** Returns the listener that keeps one socket open while there is a session and a network. */
export function createSocketListener(apiUrl) {
  let socket = null;

  return {
    predicate: needsNewSocket,
    effect: (action, { dispatch, getState }) => {
      socket?.off().close();
      socket = null;
      dispatch(socketStatusChanged({ isDown: false }));

      const token = selectSocketToken(getState());
      if (token) {
        socket = openSocket({ apiUrl, token });
        forwardSocketEvents(socket, dispatch);
      }
    },
  };
}
