import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import { bookingNotes } from "../../db/schema/bookingNotes.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { dealGrants, deals } from "../../db/schema/deals.js";
import { alerts, feedbackResponses } from "../../db/schema/feedback.js";
import { orders } from "../../db/schema/orders.js";
import { requests } from "../../db/schema/requests.js";
import { messages, readReceipts } from "../../db/schema/threads.js";
import { users } from "../../db/schema/users.js";
import { getComment } from "../feedback/feedback.rules.js";
import { selectPmsSyncStatus } from "../pms/pmsQueue.service.js";

// Without a limit, messages would outnumber all other events.
const MESSAGE_COUNT = 3;

const actorFields = { actorId: users.id, actorName: users.displayName };

function listCheckInEvents(db, stay) {
  return db
    .select({
      id: checkIns.id,
      occurredAt: checkIns.updatedAt,
      status: checkIns.status,
      pmsSync: selectPmsSyncStatus(checkIns.id),
    })
    .from(checkIns)
    .where(eq(checkIns.stayId, stay.id));
}

function listOrderEvents(db, stay) {
  return db
    .select({
      id: orders.id,
      occurredAt: sql`coalesce(${orders.refundedAt}, ${orders.paidAt})`.mapWith(
        orders.paidAt,
      ),
      text: orders.offerTitle,
      status: orders.status,
      amountMinor: orders.amountMinor,
      currency: orders.currency,
      pmsSync: selectPmsSyncStatus(orders.id),
    })
    .from(orders)
    .where(and(eq(orders.stayId, stay.id), isNotNull(orders.paidAt)));
}

function listRequestEvents(db, stay) {
  return db
    .select({
      id: requests.id,
      occurredAt: requests.createdAt,
      text: requests.text,
      status: requests.status,
      ...actorFields,
    })
    .from(requests)
    .leftJoin(
      users,
      eq(
        users.id,
        sql`coalesce(${requests.resolvedBy}, ${requests.claimedBy})`,
      ),
    )
    .where(eq(requests.stayId, stay.id));
}

async function listFeedbackEvents(db, stay) {
  const responses = await db
    .select()
    .from(feedbackResponses)
    .where(eq(feedbackResponses.stayId, stay.id));

  return responses.map((response) => ({
    id: response.id,
    occurredAt: response.createdAt,
    text: getComment(response),
    trigger: response.trigger,
    score: response.overallScore,
  }));
}

function listNoteEvents(db, stay) {
  return db
    .select({
      id: bookingNotes.id,
      occurredAt: bookingNotes.createdAt,
      text: bookingNotes.text,
      pmsSync: selectPmsSyncStatus(bookingNotes.id),
      ...actorFields,
    })
    .from(bookingNotes)
    .leftJoin(users, eq(users.id, bookingNotes.authorId))
    .where(eq(bookingNotes.bookingId, stay.bookingId));
}

function listMessageEvents(db, stay) {
  return db
    .select({
      id: messages.id,
      occurredAt: messages.createdAt,
      text: messages.text,
      isReadByGuest: sql`${messages.isFromStaff} and ${messages.sequence} <= coalesce(${readReceipts.lastReadSequence}, 0)`,
      ...actorFields,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .leftJoin(
      readReceipts,
      and(
        eq(readReceipts.threadId, messages.threadId),
        eq(readReceipts.readerId, stay.userId),
      ),
    )
    .where(
      and(
        eq(messages.threadId, stay.staffThreadId),
        eq(messages.status, "visible"),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(MESSAGE_COUNT);
}

function listDealEvents(db, stay) {
  return db
    .select({
      id: dealGrants.id,
      occurredAt: dealGrants.grantedAt,
      text: deals.title,
      discountPct: deals.discountPct,
      ...actorFields,
    })
    .from(dealGrants)
    .innerJoin(deals, eq(deals.id, dealGrants.dealId))
    .leftJoin(users, eq(users.id, dealGrants.grantedBy))
    .where(eq(dealGrants.stayId, stay.id));
}

function listAlertResolvedEvents(db, stay) {
  return db
    .select({
      id: alerts.id,
      occurredAt: alerts.resolvedAt,
      isFollowUpRequested: alerts.isFollowUpRequested,
      ...actorFields,
    })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.resolvedBy))
    .where(and(eq(alerts.stayId, stay.id), isNotNull(alerts.resolvedAt)));
}

function listFollowUpScoreEvents(db, stay) {
  return db
    .select({
      id: alerts.id,
      occurredAt: alerts.followUpAt,
      text: alerts.followUpComment,
      score: alerts.followUpScore,
    })
    .from(alerts)
    .where(and(eq(alerts.stayId, stay.id), isNotNull(alerts.followUpAt)));
}

/** Maps an event type to `(db, stay) => events`. */
export const EVENT_LOADERS = {
  checkIn: listCheckInEvents,
  order: listOrderEvents,
  request: listRequestEvents,
  feedback: listFeedbackEvents,
  note: listNoteEvents,
  message: listMessageEvents,
  deal: listDealEvents,
  alertResolved: listAlertResolvedEvents,
  followUpScore: listFollowUpScoreEvents,
};
