import { getNextAccessExpiry } from "../modules/access/access.rules.js";
import { findCaller } from "../modules/access/access.service.js";
import { getUserRoom } from "./rooms.js";

/** Socket.IO middleware that accepts only a connection with a valid session token. */
export async function authenticateSocket(context, socket, next) {
  try {
    const { token } = socket.handshake.auth;
    const caller =
      typeof token === "string" && (await findCaller(context, token));
    if (!caller) {
      next(new Error("UNAUTHENTICATED"));
      return;
    }
    socket.data.userId = caller.userId;
    next();
  } catch (error) {
    closeForReconnect(context, socket, error);
  }
}

// A client reconnects after a closed transport, but not after a middleware error or `disconnect()`.
function closeForReconnect({ logger }, socket, error) {
  logger.warn({ error }, "Socket authorization failed");
  socket.conn.close();
}

function leaveRestrictedRooms(socket) {
  const permanentRooms = [socket.id, getUserRoom(socket.data.userId)];
  const restrictedRooms = [...socket.rooms].filter(
    (room) => !permanentRooms.includes(room),
  );
  restrictedRooms.forEach((room) => socket.leave(room));
}

/**
 * Returns `joinRooms`, which adds `socket` to the rooms that `roomResolvers` list for its caller, and
 * `replaceRooms`, which first leaves its current rooms. Both emit "access:update" when done.
 * `replaceRooms` also runs when a stay or the session expires.
 */
export function createRoomSynchronizer(context, socket, roomResolvers) {
  let latestRunId = 0;
  let cancelExpiryTimer;

  async function loadAccess() {
    const caller = await findCaller(context, socket.handshake.auth.token);
    if (!caller) {
      return null;
    }
    const roomLists = await Promise.all(
      roomResolvers.map((listRooms) => listRooms(context, caller)),
    );
    return { rooms: roomLists.flat(), expiresAt: getNextAccessExpiry(caller) };
  }

  async function synchronizeRooms() {
    cancelExpiryTimer?.();
    latestRunId += 1;
    const runId = latestRunId;

    const access = await loadAccess();
    if (runId !== latestRunId || socket.disconnected) {
      return;
    }
    if (!access) {
      socket.disconnect(true);
      return;
    }

    socket.join(access.rooms);
    cancelExpiryTimer = context.clock.scheduleAt(
      access.expiresAt,
      replaceRooms,
    );
    socket.emit("access:update");
  }

  function joinRooms() {
    return synchronizeRooms().catch((error) =>
      closeForReconnect(context, socket, error),
    );
  }

  function replaceRooms() {
    // Leaving before the query means that no event reaches a socket whose access has just ended.
    leaveRestrictedRooms(socket);
    return joinRooms();
  }

  socket.on("disconnect", () => cancelExpiryTimer?.());
  return { joinRooms, replaceRooms };
}
