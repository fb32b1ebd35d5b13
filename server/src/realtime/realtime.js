import { Server } from "socket.io";
import { startPeerMonitor } from "./peerMonitor.js";
import { attachPostgresAdapter } from "./postgresAdapter.js";
import { getUserRoom } from "./rooms.js";
import { authenticateSocket, createRoomSynchronizer } from "./socketAccess.js";

const REFRESH_ACCESS_EVENT = "access:refresh";
const EMIT_BATCH_EVENT = "batch:emit";
const EXTEND_ACCESS_EVENT = "access:extend";
// Clients send only the handshake. Every write goes over HTTP.
const MAX_INBOUND_BYTES = 4096;

/** `context` needs `config`, `db`, `clock` and `logger`. Call the returned methods after the commit. */
export async function createRealtime(context, roomResolvers) {
  const io = new Server({
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_INBOUND_BYTES,
  });
  const closePublisher = await attachPostgresAdapter(io, context);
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

  function emitLocalBatch(eventName, messages) {
    messages.forEach(({ room, payload }) =>
      io.local.to(room).emit(eventName, payload),
    );
  }

  io.use((socket, next) => authenticateSocket(context, socket, next));
  io.on(REFRESH_ACCESS_EVENT, refreshLocalAccess);
  io.on(EMIT_BATCH_EVENT, emitLocalBatch);
  io.on(EXTEND_ACCESS_EVENT, extendLocalAccess);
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
    // Socket.IO broadcasts to every socket when the room list is empty.
    if (rooms.length > 0) {
      io.to(rooms).except(excludedRooms).emit(eventName, payload);
    }
  }

  return {
    emit,

    /** Emits each `{ room, payload }` of `messages`, with one database round trip for all of them. */
    emitBatch(eventName, messages) {
      emitLocalBatch(eventName, messages);
      io.serverSideEmit(EMIT_BATCH_EVENT, eventName, messages);
    },

    /** Tells the apps in `rooms` to refetch the operations that carry one of `tags`. */
    invalidateTags(rooms, tags) {
      emit(rooms, "cache:invalidate", { tags });
    },

    /** Recomputes the rooms of the users' sockets on every process. Their apps then refetch everything. */
    refreshAccess(userIds) {
      if (userIds.length > 0) {
        refreshLocalAccess(userIds);
        io.serverSideEmit(REFRESH_ACCESS_EVENT, userIds);
      }
    },

    /** Like refreshAccess, for a change that only adds rooms. Resolves once this process's sockets have joined them. */
    async extendAccess(userIds) {
      io.serverSideEmit(EXTEND_ACCESS_EVENT, userIds);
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
      await closePublisher();
    },
  };
}
