import { randomUUID } from "node:crypto";
import { clamp } from "lodash-es";
import { addDuration } from "../../src/calendar.js";
import {
  getComment,
  isReviewScore,
  isUnhappyScore,
} from "../../src/modules/feedback/feedback.rules.js";
import { getFraction, pickItem } from "./pastGuests.js";

const COMMENTS_BY_SCORE = {
  2: [
    "People were loud in the dorm until 3 am.",
    "My locker doesn't close.",
    "The Wi-Fi keeps dropping on the top floor.",
    "The bathroom wasn't cleaned today.",
  ],
  3: [
    "Fine for the price, but the mattress is thin.",
    "The kitchen gets very crowded.",
    undefined,
  ],
  4: [
    "Great location. The showers could use a scrub.",
    "Good breakfast and comfy beds.",
    "Nice crowd, a bit noisy at the weekend.",
    undefined,
  ],
  5: [
    "Came for two nights and left with ten new friends.",
    "Sunset on the rooftop is unbeatable.",
    "Mia at reception planned my whole trip.",
    "Easiest check-in I've had in a hostel.",
    "Book the sail. Trust me.",
    undefined,
  ],
};

// The average distance of each rating from the overall score.
const RATING_OFFSETS = {
  cleanliness: -0.7,
  staff: 0.6,
  atmosphere: 0.2,
  value: -0.2,
};

function getOverallScore(guest) {
  const fraction = getFraction(guest, "score");
  if (fraction < 0.11 - 0.07 * guest.progress) {
    return 2;
  }
  return clamp(
    Math.round(3.05 + 1.5 * guest.progress ** 3 + 2 * fraction),
    3,
    5,
  );
}

function getAnswer(guest, { question, overallScore }) {
  if (question.type === "text") {
    return pickItem(guest, "text", COMMENTS_BY_SCORE[overallScore]);
  }
  return clamp(
    Math.floor(
      overallScore + RATING_OFFSETS[question.id] + getFraction(guest, "size"),
    ),
    1,
    5,
  );
}

export function buildResponse(guest, forms) {
  const overallScore = getOverallScore(guest);
  const unhappy = isUnhappyScore(overallScore);
  const trigger = unhappy ? "mid_stay" : "checkout";
  const { id: formId, questions } = forms.find(
    (form) => form.trigger === trigger,
  );
  const hasOpenedReview =
    isReviewScore(overallScore) && getFraction(guest, "response") < 0.4;

  return {
    id: randomUUID(),
    hostelId: guest.hostelId,
    stayId: guest.stayId,
    formId,
    trigger,
    questions,
    answers: Object.fromEntries(
      questions.map((question) => [
        question.id,
        getAnswer(guest, { question, overallScore }),
      ]),
    ),
    overallScore,
    unhappy,
    reviewOpenedAt: hasOpenedReview ? guest.respondedAt : null,
    createdAt: guest.respondedAt,
  };
}

/** Returns a resolved alert. Four in five end with a good follow-up score. */
export function buildAlert(response, { staff, index }) {
  return {
    hostelId: response.hostelId,
    stayId: response.stayId,
    responseId: response.id,
    score: response.overallScore,
    comment: getComment(response),
    status: "resolved",
    createdAt: response.createdAt,
    claimedBy: staff.id,
    resolvedBy: staff.id,
    resolvedAt: addDuration(response.createdAt, { minutes: 25 }),
    isFollowUpRequested: true,
    followUpScore: [5, 4, 3, 5, 4][index % 5],
    followUpAt: addDuration(response.createdAt, { minutes: 55 }),
  };
}
