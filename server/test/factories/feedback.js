import { createHostel, createStaff } from "./hostels.js";
import { createGuest } from "./stays.js";
import { getResponseBody } from "./users.js";

export async function getActiveForm(user, { hostelId, trigger = "mid_stay" }) {
  const { items } = await getResponseBody(
    user.get("/feedback-forms", { hostelId }),
  );
  return items.find((form) => form.active && form.trigger === trigger);
}

export function postFeedbackForm(hostel, fields) {
  return hostel.manager.post("/feedback-forms", {
    hostelId: hostel.id,
    trigger: "mid_stay",
    questions: [{ id: "breakfast", type: "rating", label: "Breakfast" }],
    ...fields,
  });
}

/** Answers the active form of `trigger` and returns the HTTP response. */
export async function postFeedback(guest, { trigger, ...fields } = {}) {
  const form = await getActiveForm(guest, {
    hostelId: guest.stay.hostelId,
    trigger,
  });
  return guest.post("/feedback", {
    stayId: guest.stay.id,
    formId: form.id,
    overallScore: 5,
    answers: {},
    ...fields,
  });
}

export function createFeedback(guest, fields) {
  return getResponseBody(postFeedback(guest, fields));
}

export async function listAlerts(hostel, query) {
  const { items } = await getResponseBody(
    hostel.manager.get("/alerts", { hostelId: hostel.id, ...query }),
  );
  return items;
}

/** Sends an unhappy response as `guest` and returns its alert. */
export async function createAlert(hostel, guest, fields) {
  await createFeedback(guest, {
    overallScore: 2,
    answers: { improvement: "No hot water." },
    ...fields,
  });
  const [alert] = await listAlerts(hostel, { stayId: guest.stay.id });
  return alert;
}

/** Returns a resolved alert of `guest` that awaits their follow-up score. */
export async function createFollowUpRequest(hostel, guest, fields) {
  const alert = await createAlert(hostel, guest, fields);
  return getResponseBody(
    hostel.manager.post(`/alerts/${alert.id}/resolve`, {
      requestFollowUpScore: true,
    }),
  );
}

/** Returns a new `hostel` with a `staff` member and the open `alert` of its `guest`, Tom Becker. */
export async function createHostelWithAlert(server) {
  const hostel = await createHostel(server);
  const staff = await createStaff(hostel);
  const guest = await createGuest(hostel, { displayName: "Tom Becker" });
  const alert = await createAlert(hostel, guest);
  return { hostel, staff, guest, alert, path: `/alerts/${alert.id}` };
}
