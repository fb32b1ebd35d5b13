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
  return {
    async send(token, title, body, data) {
      realtime.emit(getPushTokenRoom(token), "notification:new", {
        title,
        body,
        ...data,
      });
    },
  };
}
