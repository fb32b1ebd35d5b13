import { io } from "socket.io-client";

const FIRST_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** Connects, and reconnects with exponential backoff. */
export function openSocket({ apiUrl, token }) {
  return io(apiUrl, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnectionDelay: FIRST_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}
