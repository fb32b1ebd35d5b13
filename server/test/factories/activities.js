import { getResponseBody } from "./users.js";

/** The default activity starts at 19:00 hostel time on the test clock's default date. */
export function postActivity(user, fields) {
  return user.post("/activities", {
    hostelId: user.stay?.hostelId,
    title: "Sunset hike",
    startsAt: "2030-03-14T22:00:00Z",
    meetingPoint: "Front steps",
    cap: 8,
    ...fields,
  });
}

export function createActivity(user, fields) {
  return getResponseBody(postActivity(user, fields));
}

export function postActivityMember(user, activity) {
  return user.post(`/activities/${activity.id}/members`);
}

export function joinActivity(user, activity) {
  return getResponseBody(postActivityMember(user, activity));
}
