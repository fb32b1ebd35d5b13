import { getPushTokenRoom } from "../realtime/rooms.js";

/**
 * @typedef {object} PushSender
 * @property {(token: string, title: string, body: string, data?: PushData) => Promise<void>} send
 *   Rejects when the message was not accepted for delivery.
 *
 * @typedef {{ id: string, hostelId: string, kind: string, target: object }} PushData
 */

/** @returns {PushSender} Delivers over the socket of the session that registered `token`. */
export function createSocketPushSender(realtime) {
  const pendingMessages = [];

  const flushMessages = () =>
    realtime.emitBatch("notification:new", pendingMessages.splice(0));

  return {
    async send(token, title, body, data) {
      // Each emit is a round trip through PostgreSQL, so the sends of one tick share it.
      if (pendingMessages.length === 0) {
        queueMicrotask(flushMessages);
      }
      pendingMessages.push({
        room: getPushTokenRoom(token),
        payload: { title, body, ...data },
      });
    },
  };
}
