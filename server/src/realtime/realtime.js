import { Server } from "socket.io";
import { attachPostgresAdapter } from "./postgresAdapter.js";
import { getUserRoom } from "./rooms.js";
import { authenticateSocket, createRoomSynchronizer } from "./socketAccess.js";

const REFRESH_ACCESS_EVENT = "access:refresh";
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

  function refreshLocalAccess(userIds) {
    const socketIds = userIds.flatMap((userId) => [
      ...(io.sockets.adapter.rooms.get(getUserRoom(userId)) ?? []),
    ]);
    socketIds.forEach((socketId) => synchronizersBySocketId.get(socketId)());
  }

  io.use((socket, next) => authenticateSocket(context, socket, next));
  io.on(REFRESH_ACCESS_EVENT, refreshLocalAccess);
  io.on("connection", (socket) => {
    const synchronizeRooms = createRoomSynchronizer(
      context,
      socket,
      roomResolvers,
    );
    synchronizersBySocketId.set(socket.id, synchronizeRooms);
    socket.on("disconnect", () => synchronizersBySocketId.delete(socket.id));
    socket.join(getUserRoom(socket.data.userId));
    synchronizeRooms();
  });

  /** `rooms` is one room or a list. A socket in several of them receives the event once. */
  function emit(rooms, eventName, payload) {
    // Socket.IO broadcasts to every socket when the room list is empty.
    if (rooms.length > 0) {
      io.to(rooms).emit(eventName, payload);
    }
  }

  return {
    emit,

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

    attach(httpServer) {
      io.attach(httpServer);
    },

    /** Closes every socket and the attached HTTP server, and waits for requests in progress. */
    async close() {
      await io.close();
      await closePublisher();
    },
  };
}
