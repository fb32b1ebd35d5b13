import { expect, test } from "vitest";
import {
  createAlert,
  createFeedback,
  createFollowUpRequest,
} from "../factories/feedback.js";
import { createHostel } from "../factories/hostels.js";
import { getInsights } from "../factories/insights.js";
import { createGuest } from "../factories/stays.js";
import { server } from "../support/testServer.js";

const NOW = "2030-03-14T12:00-03:00";

/** `scoresByTime` maps the hostel's local time to the score of one guest's response. */
async function createHostelWithScores(scoresByTime) {
  const hostel = await createHostel(server);
  for (const [localTime, overallScore] of Object.entries(scoresByTime)) {
    await server.setTime(`${localTime}-03:00`);
    await createFeedback(
      await createGuest(hostel, { booking: { arrival: "2030-02-01" } }),
      { overallScore },
    );
  }
  await server.setTime(NOW);
  return hostel;
}

async function createFollowUpScore(hostel, score) {
  const guest = await createGuest(hostel);
  const alert = await createFollowUpRequest(hostel, guest);
  await server.advanceTime({ minutes: 1 });
  await guest.post(`/alerts/${alert.id}/follow-up-score`, { score });
  return guest;
}

test("averages the overall scores of each period, split at the hostel's midnight", async () => {
  const hostel = await createHostelWithScores({
    "2030-02-28T23:59": 1,
    "2030-03-01T00:00": 3,
    "2030-03-08T00:00": 4,
    "2030-03-14T11:00": 5,
  });

  expect(await getInsights(hostel)).toMatchObject({
    current: { responseCount: 2, averageScore: 4.5 },
    previous: { responseCount: 1, averageScore: 3 },
  });
});

test("the previous period ends at the current time of day", async () => {
  const hostel = await createHostelWithScores({
    "2030-03-07T12:00": 3,
    "2030-03-07T12:01": 5,
  });

  expect((await getInsights(hostel)).previous.averageScore).toBe(3);
});

test("the 7-day series has a point for each of the hostel's days", async () => {
  const hostel = await createHostelWithScores({
    "2030-03-08T23:30": 3,
    "2030-03-13T09:00": 4,
    "2030-03-13T22:00": 5,
  });

  const { scoreSeries } = await getInsights(hostel);

  expect(scoreSeries.map(({ averageScore }) => averageScore)).toEqual([
    3,
    null,
    null,
    null,
    null,
    4.5,
    null,
  ]);
});

test("a point of the 30-day series averages the responses of three days", async () => {
  const hostel = await createHostelWithScores({
    "2030-03-12T09:00": 2,
    "2030-03-14T09:00": 5,
    "2030-03-14T10:00": 5,
  });

  const { scoreSeries } = await getInsights(hostel, 30);

  expect(scoreSeries.at(-1)).toEqual({
    startDate: "2030-03-12",
    endDate: "2030-03-14",
    responseCount: 3,
    averageScore: 4,
  });
});

test("averages each rating question over both forms, without skipped answers", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createFeedback(guest, {
    answers: { cleanliness: 2, staff: 5, improvement: "More hooks" },
  });
  await createFeedback(guest, {
    trigger: "checkout",
    answers: { cleanliness: 5 },
  });

  expect((await getInsights(hostel)).questionScores).toEqual([
    { label: "Staff", averageScore: 5, answerCount: 1 },
    { label: "Cleanliness", averageScore: 3.5, answerCount: 2 },
  ]);
});

test("an unhappy guest counts once, and is recovered by a follow-up score of 4", async () => {
  const hostel = await createHostel(server);
  await createFollowUpScore(hostel, 4);
  await createFollowUpScore(hostel, 3);
  await createFollowUpScore(hostel, 1);

  expect((await getInsights(hostel)).current).toMatchObject({
    unhappyGuestCount: 3,
    recoveredGuestCount: 1,
  });
});

test("a good check-out score recovers a guest who was unhappy mid-stay", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createAlert(hostel, guest);
  await server.advanceTime({ days: 1 });

  await createFeedback(guest, { trigger: "checkout", overallScore: 4 });

  expect((await getInsights(hostel)).current.recoveredGuestCount).toBe(1);
});

test("a guest who is unhappy again at check-out is not recovered", async () => {
  const hostel = await createHostel(server);
  const guest = await createFollowUpScore(hostel, 5);

  await createFeedback(guest, { trigger: "checkout", overallScore: 1 });

  expect((await getInsights(hostel)).current.recoveredGuestCount).toBe(0);
});

test("counts the review button once per response", async () => {
  const hostel = await createHostel(server, {
    reviewUrl: "https://reviews.example/seaside",
  });
  const guest = await createGuest(hostel);
  await createFeedback(guest, { trigger: "checkout" });
  const { id } = await createFeedback(guest);

  await guest.post(`/feedback/${id}/review-opens`);
  await guest.post(`/feedback/${id}/review-opens`);

  expect((await getInsights(hostel)).current.reviewOpenCount).toBe(1);
});
