import { expect, test } from "vitest";
import {
  createFeedback,
  getActiveForm,
  listAlerts,
  postFeedback,
} from "../factories/feedback.js";
import { createHostel, createStaff } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

const REVIEW_URL = "https://reviews.example/seaside";

async function createHostelWithGuest(guestFields) {
  const hostel = await createHostel(server, { reviewUrl: REVIEW_URL });
  return { hostel, guest: await createGuest(hostel, guestFields) };
}

test.each([
  [1, true, null],
  [2, true, null],
  [3, false, null],
  [4, false, REVIEW_URL],
  [5, false, REVIEW_URL],
])(
  "score %i has unhappy=%s and reviewUrl=%s",
  async (overallScore, unhappy, reviewUrl) => {
    const { guest } = await createHostelWithGuest();

    expect(await createFeedback(guest, { overallScore })).toMatchObject({
      unhappy,
      reviewUrl,
    });
  },
);

test("score 3 opens no alert", async () => {
  const { hostel, guest } = await createHostelWithGuest();

  await createFeedback(guest, { overallScore: 3 });

  expect(await listAlerts(hostel)).toEqual([]);
});

test("score 5 has no reviewUrl when the hostel has none", async () => {
  const guest = await createGuest(await createHostel(server));

  expect(
    (await createFeedback(guest, { overallScore: 5 })).reviewUrl,
  ).toBeNull();
});

test("a blank text answer is not stored", async () => {
  const { guest } = await createHostelWithGuest();

  const response = await createFeedback(guest, {
    answers: { staff: 5, improvement: "  " },
  });

  expect(response.answers).toEqual({ staff: 5 });
});

test("a stay answers a form once", async () => {
  const { guest } = await createHostelWithGuest();
  await createFeedback(guest);

  expect((await postFeedback(guest)).body.code).toBe(
    "FEEDBACK_ALREADY_SUBMITTED",
  );
});

test("rejects feedback before arrival", async () => {
  const { guest } = await createHostelWithGuest({
    booking: { arrival: "2030-03-15" },
  });

  expect((await postFeedback(guest)).body.code).toBe("FEEDBACK_NOT_OPEN");
});

test("rejects another hostel's form", async () => {
  const { guest } = await createHostelWithGuest();
  const otherHostel = await createHostel(server);
  const form = await getActiveForm(otherHostel.manager, {
    hostelId: otherHostel.id,
  });

  expect((await postFeedback(guest, { formId: form.id })).status).toBe(404);
});

test.each([
  [{ overallScore: 0 }, "overallScore"],
  [{ overallScore: 4.5 }, "overallScore"],
  [{ answers: { staff: 6 } }, "answers.staff"],
  [{ answers: { staff: "great" } }, "answers.staff"],
  [{ answers: { improvement: 3 } }, "answers.improvement"],
  [{ answers: { unknown: 3 } }, "answers.unknown"],
])("rejects %j with an error on %s", async (fields, expectedField) => {
  const { guest } = await createHostelWithGuest();

  const response = await postFeedback(guest, fields);

  expect(Object.keys(response.body.fields)).toEqual([expectedField]);
});

test("staff filter the responses to the unhappy ones", async () => {
  const { hostel, guest } = await createHostelWithGuest();
  const staff = await createStaff(hostel);
  await createFeedback(guest, { overallScore: 2 });
  await createFeedback(guest, { trigger: "checkout", overallScore: 5 });

  const { body } = await staff.get("/feedback", {
    hostelId: hostel.id,
    filter: "unhappy",
  });

  expect(body.items).toMatchObject([
    { overallScore: 2, guestName: "Ana Lopez" },
  ]);
});

test("rejects a review tap on a response without the button", async () => {
  const { guest } = await createHostelWithGuest();
  const { id } = await createFeedback(guest, { overallScore: 3 });

  expect((await guest.post(`/feedback/${id}/review-opens`)).body.code).toBe(
    "REVIEW_NOT_OFFERED",
  );
});
