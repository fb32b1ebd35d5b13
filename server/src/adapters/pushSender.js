import { getPushTokenRoom } from "../realtime/rooms.js";

/** Returns a PushSender that delivers over the socket of the session that registered `token`. */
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
