import { runTransaction } from "../../src/db/transaction.js";
import { notifyUsers } from "../../src/modules/notifications/notifications.service.js";

export function buildNotification(guest, fields) {
  return {
    userIds: [guest.id],
    hostelId: guest.stay.hostelId,
    kind: "stay",
    messageKey: "reminders.checkInOpens",
    values: { hostelName: guest.stay.hostel.name },
    target: { type: "checkIn", id: guest.stay.id, stayId: guest.stay.id },
    ...fields,
  };
}

/** Sends `guest` a notification with the title "Check-in is open". */
export function notifyGuest(server, guest, fields) {
  return runTransaction(server.db, (tx) =>
    notifyUsers(server.context, tx, buildNotification(guest, fields)),
  );
}
