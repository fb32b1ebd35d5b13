import { io } from "socket.io-client";
import { waitForEvent } from "../support/sockets.js";

/** Follows one thread with the catch-up protocol of docs/chat.md. */
function createThreadHistory({ user, threadId, sendRequest }) {
  const messageIds = new Set();
  let latestSequence = 0;

  async function fetchChanges() {
    const page = await sendRequest(user, {
      method: "get",
      path: `/threads/${threadId}/messages`,
      input: { afterSequence: latestSequence, limit: 200 },
    });
    page.items.forEach(({ id }) => messageIds.add(id));
    latestSequence = Math.max(
      latestSequence,
      Number(page.nextCursor ?? page.latestSequence),
    );
    if (page.nextCursor) {
      await fetchChanges();
    }
  }

  async function receiveMessage({ id, changeSequence }) {
    messageIds.add(id);
    if (changeSequence === latestSequence + 1) {
      latestSequence = changeSequence;
    } else if (changeSequence > latestSequence) {
      await fetchChanges();
    }
  }

  return { threadId, messageIds, fetchChanges, receiveMessage };
}

/** Receives messages and pushes as the app does: it fetches only in response to a socket event, and never polls. */
export async function connectSocketClient({
  url,
  user,
  threadIds,
  sendRequest,
}) {
  const histories = threadIds.map((threadId) =>
    createThreadHistory({ user, threadId, sendRequest }),
  );
  const notificationIds = new Set();

  async function receiveNotifications(notifications) {
    const ids = notifications.map(({ id }) => id);
    ids.forEach((id) => notificationIds.add(id));
    if (ids.length > 0) {
      await sendRequest(user, {
        path: "/notifications/acknowledge",
        input: { ids },
      });
    }
  }

  async function fetchMissedEvents() {
    await Promise.all(histories.map((history) => history.fetchChanges()));
    const { items } = await sendRequest(user, {
      method: "get",
      path: "/notifications/missed",
    });
    await receiveNotifications(items);
  }

  const socket = io(url, {
    transports: ["websocket"],
    auth: { token: user.token },
    forceNew: true,
    reconnectionDelay: 250,
    reconnectionDelayMax: 10_000,
  });
  socket.on("access:update", fetchMissedEvents);
  socket.on("notification:new", (push) => receiveNotifications([push]));
  socket.on("message:new", (message) =>
    histories
      .find(({ threadId }) => threadId === message.threadId)
      .receiveMessage(message),
  );
  await waitForEvent(socket, "access:update");

  return { user, histories, notificationIds, close: () => socket.close() };
}
