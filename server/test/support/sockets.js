import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

/** Resolves with the payload of the next `eventName`. Call it before the action that emits the event. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Opens a socket that closes with the test. `socket.events` records each `{ name, payload }`. */
export function openSocket(server, token) {
  const socket = io(server.url, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  socket.events = [];
  socket.onAny((name, payload) => socket.events.push({ name, payload }));
  onTestFinished(() => {
    socket.close();
  });
  return socket;
}

/** Opens a socket for `user` and waits until it has joined its rooms. */
export async function connectSocket(server, user) {
  const socket = openSocket(server, user.token);
  await waitForEvent(socket, "access:update");
  return socket;
}

/** Returns the payloads of every `eventName` emitted so far. Events arrive in order, so a marker event flushes them. */
export async function listReceivedEvents(server, socket, eventName) {
  const markerName = `marker:${randomUUID()}`;
  const markerReceived = waitForEvent(socket, markerName);
  server.context.realtime.emit(socket.id, markerName);
  await markerReceived;

  return socket.events
    .filter(({ name }) => name === eventName)
    .map(({ payload }) => payload);
}
