import { addDays, countDays, getInstant } from "../../calendar.js";

const MAX_UNHAPPY_SCORE = 2;
/** The lowest score that shows the review button. The value 1 shows it to every guest. */
const MIN_REVIEW_SCORE = 4;

const MIN_MID_STAY_PROMPT_NIGHTS = 2;
const MID_STAY_PROMPT_TIME = "18:00";
const CHECKOUT_PROMPT_TIME = "09:00";

export function isUnhappyScore(score) {
  return score <= MAX_UNHAPPY_SCORE;
}

export function isReviewScore(score) {
  return score >= MIN_REVIEW_SCORE;
}

/** Returns the address that the review button opens, or null when there is no button. */
export function getReviewUrl({ score, reviewUrl }) {
  return isReviewScore(score) ? reviewUrl : null;
}

/** Returns null for the mid-stay prompt of a stay that is too short to have one. */
export function getPromptAt(trigger, { arrival, departure, timezone }) {
  if (trigger === "checkout") {
    return getInstant({
      date: departure,
      time: CHECKOUT_PROMPT_TIME,
      timezone,
    });
  }

  const nightCount = countDays(arrival, departure);
  if (nightCount < MIN_MID_STAY_PROMPT_NIGHTS) {
    return null;
  }
  return getInstant({
    date: addDays(arrival, Math.floor(nightCount / 2)),
    time: MID_STAY_PROMPT_TIME,
    timezone,
  });
}

/** From this point on, the check-out form replaces the mid-stay form. */
export function isCheckingOut(stay, now) {
  return (
    stay.bookingStatus === "checked_out" || now >= getPromptAt("checkout", stay)
  );
}

/** Joins the text answers in question order. Returns null when there are none. */
export function getComment({ questions, answers }) {
  const texts = questions
    .filter(({ id, type }) => type === "text" && answers[id])
    .map(({ id }) => answers[id]);
  return texts.join("\n") || null;
}

/** Returns the first key of `answers` that matches no question in both id and type. */
export function findInvalidAnswerId({ questions, answers }) {
  return Object.keys(answers).find((answerId) => {
    const answerType =
      typeof answers[answerId] === "number" ? "rating" : "text";
    return !questions.some(
      ({ id, type }) => id === answerId && type === answerType,
    );
  });
}
