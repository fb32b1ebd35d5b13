import castArray from "lodash-es/castArray.js";
import chunk from "lodash-es/chunk.js";
import { Server } from "socket.io";
import { startPeerMonitor } from "./peerMonitor.js";
import { attachPostgresAdapter } from "./postgresAdapter.js";
import { createRelay } from "./relay.js";
import { getUserRoom } from "./rooms.js";
import { authenticateSocket, createRoomSynchronizer } from "./socketAccess.js";

// Clients send only the handshake. Every write goes over HTTP.
const MAX_INBOUND_BYTES = 4096;
// Keeps a relayed access change within one batch, so that no later event overtakes it.
const MAX_USER_IDS_PER_CALL = 100;

/** `context` needs `config`, `db`, `clock` and `logger`. Call the returned methods after the commit. */
export async function createRealtime(context, roomResolvers) {
  const io = new Server({
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_INBOUND_BYTES,
  });
  const { waitForPublisher, closePublisher } = await attachPostgresAdapter(
    io,
    context,
  );
  const synchronizersBySocketId = new Map();

  function listSynchronizers(userIds) {
    const socketIds = userIds.flatMap((userId) => [
      ...(io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? []),
    ]);
    return socketIds.map((socketId) => synchronizersBySocketId.get(socketId));
  }

  function refreshLocalAccess(userIds) {
    listSynchronizers(userIds).forEach(({ replaceRooms }) => replaceRooms());
  }

  function extendLocalAccess(userIds) {
    return Promise.all(
      listSynchronizers(userIds).map(({ joinRooms }) => joinRooms()),
    );
  }

  function emitLocalEvent({ rooms, excludedRooms, eventName, payload }) {
    // Socket.IO broadcasts to every socket when the room list is empty, and encodes an event that has no recipient.
    if (rooms.some((room) => io.sockets.adapter.rooms.has(room))) {
      io.local.to(rooms).except(excludedRooms).emit(eventName, payload);
    }
  }

  const relay = createRelay(io, {
    handlers: { emitLocalEvent, refreshLocalAccess, extendLocalAccess },
    waitForPublisher,
  });

  io.use((socket, next) => authenticateSocket(context, socket, next));
  io.on("connection", (socket) => {
    const synchronizer = createRoomSynchronizer(context, socket, roomResolvers);
    synchronizersBySocketId.set(socket.id, synchronizer);
    socket.on("disconnect", () => synchronizersBySocketId.delete(socket.id));
    socket.join(getUserRoom(socket.data.userId));
    synchronizer.joinRooms();
  });

  // A process that dies between a commit and its emit loses that event, which can be an access change.
  const stopPeerMonitor = startPeerMonitor(io, () => {
    context.logger.warn("Peer process timed out");
    synchronizersBySocketId.forEach(({ replaceRooms }) => replaceRooms());
  });

  /** `rooms` is one room or a list. A socket in several of them receives the event once. */
  function emit(rooms, eventName, payload, { excludedRooms = [] } = {}) {
    const event = {
      rooms: castArray(rooms),
      excludedRooms,
      eventName,
      payload,
    };
    relay.callPeers("emitLocalEvent", event);
    emitLocalEvent(event);
  }

  return {
    emit,

    /** Tells the apps in `rooms` to refetch the operations that carry one of `tags`. */
    invalidateTags(rooms, tags) {
      emit(rooms, "cache:invalidate", { tags });
    },

    /** Recomputes the rooms of the users' sockets on every process. Their apps then refetch everything. */
    refreshAccess(userIds) {
      for (const userIdChunk of chunk(userIds, MAX_USER_IDS_PER_CALL)) {
        relay.callPeers("refreshLocalAccess", userIdChunk);
      }
      refreshLocalAccess(userIds);
    },

    /** Like refreshAccess, for a change that only adds rooms. Resolves once this process's sockets have joined them. */
    async extendAccess(userIds) {
      relay.callPeers("extendLocalAccess", userIds);
      await extendLocalAccess(userIds);
    },

    attach(httpServer) {
      io.attach(httpServer);
      // Each connection would otherwise keep its upgrade request in memory.
      io.engine.on("connection", (connection) => {
        connection.request = null;
      });
    },

    /** Closes every socket and the attached HTTP server, and waits for requests in progress. */
    async close() {
      stopPeerMonitor();
      await io.close();
      await relay.flushCalls();
      await closePublisher();
    },
  };
}
