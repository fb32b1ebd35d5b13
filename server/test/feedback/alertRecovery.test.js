import { expect, test } from "vitest";
import {
  createAlert,
  createFeedback,
  createFollowUpRequest,
  createHostelWithAlert,
  listAlerts,
} from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

async function createPendingFollowUp() {
  const hostel = await createHostel(server, {
    reviewUrl: "https://reviews.example/seaside",
  });
  const guest = await createGuest(hostel);
  const alert = await createFollowUpRequest(hostel, guest);
  return { hostel, guest, alert, path: `/alerts/${alert.id}/follow-up-score` };
}

async function createTwoFollowUpRequests() {
  const { hostel, staff, guest, path } = await createHostelWithAlert(server);
  await server.advanceTime({ days: 3 });
  const newerAlert = await createFollowUpRequest(hostel, guest, {
    trigger: "checkout",
    answers: {},
  });
  await staff.post(`${path}/resolve`, { requestFollowUpScore: true });
  return { guest, newerAlert };
}

async function getFollowUpAlertId(guest) {
  const { body } = await guest.get("/feedback-prompts", {
    stayId: guest.stay.id,
  });
  return body.followUpAlertId;
}

test("the second claimer is told who was first", async () => {
  const { hostel, staff, path } = await createHostelWithAlert(server);
  await staff.post(`${path}/claim`);

  const { body } = await hostel.manager.post(`${path}/claim`);

  expect(body).toMatchObject({
    code: "ALERT_ALREADY_CLAIMED",
    details: { claimerName: "Mia Torres" },
  });
});

test("a resolved alert leaves the unresolved list", async () => {
  const { hostel, staff, path } = await createHostelWithAlert(server);

  await staff.post(`${path}/resolve`, {});

  expect(await listAlerts(hostel)).toEqual([]);
});

test("requesting a follow-up score prompts the guest", async () => {
  const { guest, alert } = await createPendingFollowUp();

  expect(await getFollowUpAlertId(guest)).toBe(alert.id);
});

test("a later response ends the follow-up prompt", async () => {
  const { guest } = await createPendingFollowUp();
  await server.advanceTime({ days: 3 });

  await createFeedback(guest, { trigger: "checkout", overallScore: 1 });

  expect(await getFollowUpAlertId(guest)).toBeNull();
});

test("a later response is the alert's followUpScore", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createFollowUpRequest(hostel, guest);
  await server.advanceTime({ days: 3 });

  await createFeedback(guest, { trigger: "checkout", overallScore: 5 });

  expect(await listAlerts(hostel, { filter: "resolved" })).toMatchObject([
    { followUpScore: 5 },
  ]);
});

test("of two follow-up requests, the guest is asked about the newer alert", async () => {
  const { guest, newerAlert } = await createTwoFollowUpRequests();

  expect(await getFollowUpAlertId(guest)).toBe(newerAlert.id);
});

test("one follow-up score answers two requests", async () => {
  const { guest, newerAlert } = await createTwoFollowUpRequests();
  await server.advanceTime({ minutes: 1 });

  await guest.post(`/alerts/${newerAlert.id}/follow-up-score`, { score: 5 });

  expect(await getFollowUpAlertId(guest)).toBeNull();
});

test("resolving twice notifies the guest once", async () => {
  const { hostel, guest, alert } = await createPendingFollowUp();

  await hostel.manager.post(`/alerts/${alert.id}/resolve`, {
    requestFollowUpScore: true,
  });

  expect((await guest.get("/notifications")).body.items).toMatchObject([
    { title: "Is it better now?" },
  ]);
});

test("a follow-up score cannot be requested after the stay has ended", async () => {
  const { staff, path } = await createHostelWithAlert(server);
  await server.advanceTime({ days: 6 });

  const { body } = await staff.post(`${path}/resolve`, {
    requestFollowUpScore: true,
  });

  expect(body.code).toBe("STAY_NOT_ACTIVE");
});

test("a follow-up score of 4 offers the review site", async () => {
  const { guest, path } = await createPendingFollowUp();

  const { body } = await guest.post(path, { score: 4 });

  expect(body.reviewUrl).toBe("https://reviews.example/seaside");
});

test("an unhappy follow-up score opens one new alert, also when retried", async () => {
  const { hostel, guest, path } = await createPendingFollowUp();
  const fields = { score: 1, comment: "Still cold." };

  await guest.post(path, fields);
  await guest.post(path, fields).expect(200);

  expect(await listAlerts(hostel)).toMatchObject([
    { status: "open", isRepeat: true, ...fields },
  ]);
});

test("a follow-up score cannot be changed", async () => {
  const { guest, path } = await createPendingFollowUp();
  await guest.post(path, { score: 3 });

  expect((await guest.post(path, { score: 5 })).body.code).toBe(
    "FEEDBACK_ALREADY_SUBMITTED",
  );
});

test("rejects a follow-up score that nobody requested", async () => {
  const { guest, path } = await createHostelWithAlert(server);

  expect(
    (await guest.post(`${path}/follow-up-score`, { score: 5 })).status,
  ).toBe(409);
});

test("deleting the guest's account erases their text and keeps their scores", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const alert = await createAlert(hostel, guest, {
    answers: { staff: 4, improvement: "No hot water." },
  });

  await guest.delete("/me");

  expect(
    (await hostel.manager.get(`/feedback/${alert.responseId}`)).body.answers,
  ).toEqual({ staff: 4 });
  expect(await listAlerts(hostel)).toMatchObject([
    { score: 2, comment: null, guestName: null },
  ]);
});

test("deleting the claimer's account reopens the alert", async () => {
  const { hostel, staff, path } = await createHostelWithAlert(server);
  await staff.post(`${path}/claim`);

  await staff.delete("/me");

  expect(await listAlerts(hostel)).toMatchObject([{ status: "open" }]);
});
