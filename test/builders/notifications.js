import { HOSTEL } from "./account";

export function buildNotification(fields) {
  return {
    id: "notification-1",
    hostelId: HOSTEL.id,
    kind: "campaign",
    title: "Rooftop barbecue tonight",
    body: "Come up at 19:00.",
    target: { type: "campaign", id: "campaign-1" },
    isStaffOnly: false,
    readAt: null,
    createdAt: "2030-03-14T15:00:00.000Z",
    ...fields,
  };
}
