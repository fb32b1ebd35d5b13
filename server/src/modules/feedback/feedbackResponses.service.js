import { and, eq, max } from "drizzle-orm";
import { bookings } from "../../db/schema/bookings.js";
import { alerts, feedbackResponses } from "../../db/schema/feedback.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { ConflictError, NotFoundError } from "../../http/errors.js";
import { selectPage } from "../../http/pagination.js";
import {
  assertStaffAccess,
  assertStayOwnerOrStaffAccess,
  getOwnStay,
} from "../access/access.rules.js";
import { getComment, getReviewUrl, isReviewScore } from "./feedback.rules.js";

const RESPONSE_FILTERS = {
  all: undefined,
  unhappy: eq(feedbackResponses.unhappy, true),
};

const responseFields = {
  id: feedbackResponses.id,
  hostelId: feedbackResponses.hostelId,
  stayId: feedbackResponses.stayId,
  formId: feedbackResponses.formId,
  trigger: feedbackResponses.trigger,
  questions: feedbackResponses.questions,
  answers: feedbackResponses.answers,
  overallScore: feedbackResponses.overallScore,
  unhappy: feedbackResponses.unhappy,
  createdAt: feedbackResponses.createdAt,
  reviewUrl: hostels.reviewUrl,
  guestName: users.displayName,
  room: bookings.room,
};

function selectResponses(db) {
  return db
    .select(responseFields)
    .from(feedbackResponses)
    .innerJoin(hostels, eq(hostels.id, feedbackResponses.hostelId))
    .innerJoin(stays, eq(stays.id, feedbackResponses.stayId))
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .leftJoin(users, eq(users.id, stays.userId));
}

function serializeResponse(row) {
  return {
    ...row,
    comment: getComment(row),
    reviewUrl: getReviewUrl({
      score: row.overallScore,
      reviewUrl: row.reviewUrl,
    }),
  };
}

/** Does not check access. */
export async function loadFeedbackResponse(tx, responseId) {
  const [row] = await selectResponses(tx).where(
    eq(feedbackResponses.id, responseId),
  );
  if (!row) {
    throw new NotFoundError(
      "FEEDBACK_NOT_FOUND",
      `responseId=${responseId} does not exist`,
    );
  }
  return serializeResponse(row);
}

export async function getFeedbackResponse({ db }, { caller, responseId }) {
  const response = await loadFeedbackResponse(db, responseId);
  assertStayOwnerOrStaffAccess(caller, response);
  return response;
}

export async function listFeedbackResponses(
  { db },
  { caller, hostelId, filter, cursor, limit },
) {
  assertStaffAccess(caller, hostelId);

  const page = await selectPage(selectResponses(db), {
    where: and(
      eq(feedbackResponses.hostelId, hostelId),
      RESPONSE_FILTERS[filter],
    ),
    sortBy: {
      createdAt: feedbackResponses.createdAt,
      id: feedbackResponses.id,
    },
    direction: "desc",
    cursor,
    limit,
  });
  return { ...page, items: page.items.map(serializeResponse) };
}

/** Marks the response whose review button, or whose follow-up score's, was tapped. */
export async function recordReviewOpen({ db, clock }, { caller, responseId }) {
  const { stayId, overallScore } = await loadFeedbackResponse(db, responseId);
  getOwnStay(caller, stayId);

  const [{ followUpScore }] = await db
    .select({ followUpScore: max(alerts.followUpScore) })
    .from(alerts)
    .where(eq(alerts.responseId, responseId));
  if (!isReviewScore(followUpScore ?? overallScore)) {
    throw new ConflictError(
      "REVIEW_NOT_OFFERED",
      `responseId=${responseId} has no review button`,
    );
  }

  await db
    .update(feedbackResponses)
    .set({ reviewOpenedAt: clock.now() })
    .where(eq(feedbackResponses.id, responseId));
}
