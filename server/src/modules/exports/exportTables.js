import { and, between, eq, gte, isNotNull, lt, sql } from "drizzle-orm";
import groupBy from "lodash-es/groupBy.js";
import uniq from "lodash-es/uniq.js";
import { addDays, getInstant } from "../../calendar.js";
import { equalsAny } from "../../db/conditions.js";
import { bookings } from "../../db/schema/bookings.js";
import { checkIns } from "../../db/schema/checkIns.js";
import { alerts, feedbackResponses } from "../../db/schema/feedback.js";
import { orders } from "../../db/schema/orders.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { convertToDecimalString } from "../../money.js";
import {
  isListedCheckIn,
  selectCheckIns,
} from "../checkIns/checkIns.service.js";

function isInDateRange(instantColumn, { startDate, endDate, timezone }) {
  return and(
    gte(instantColumn, getInstant({ date: startDate, timezone })),
    lt(instantColumn, getInstant({ date: addDays(endDate, 1), timezone })),
  );
}

/** The joins imply this condition. Without it, the planner may scan the stays of every hostel. */
function isHostelStay(hostelId) {
  return and(eq(stays.hostelId, hostelId), eq(bookings.hostelId, hostelId));
}

/** Returns `{ record, localTime, reference, room, guestName }` for the rows of `table` with `instantColumn` in the range. */
function listStayRecords(db, { table, instantColumn, range }) {
  return db
    .select({
      record: table,
      localTime: sql`to_char(${instantColumn} at time zone ${range.timezone}, 'YYYY-MM-DD HH24:MI')`,
      reference: bookings.reference,
      room: bookings.room,
      guestName: users.displayName,
    })
    .from(table)
    .innerJoin(stays, eq(stays.id, table.stayId))
    .innerJoin(bookings, eq(bookings.id, stays.bookingId))
    .leftJoin(users, eq(users.id, stays.userId))
    .where(
      and(
        eq(table.hostelId, range.hostelId),
        isHostelStay(range.hostelId),
        isInDateRange(instantColumn, range),
      ),
    )
    .orderBy(instantColumn, table.id);
}

/** `columns` is a list of `[title, getCell(row)]`. */
function buildTable(rows, columns) {
  return {
    header: columns.map(([title]) => title),
    rows: rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  };
}

const GUEST_COLUMNS = [
  ["Booking", (row) => row.reference],
  ["Room", (row) => row.room],
  ["Guest", (row) => row.guestName],
];

async function buildOrderTable({ db }, range) {
  const rows = await listStayRecords(db, {
    table: orders,
    instantColumn: orders.paidAt,
    range,
  });

  return buildTable(rows, [
    ["Order", ({ record }) => record.number],
    ["Paid at", (row) => row.localTime],
    ["Status", ({ record }) => record.status],
    ...GUEST_COLUMNS,
    ["Offer", ({ record }) => record.offerTitle],
    ["Service date", ({ record }) => record.serviceDate],
    ["Quantity", ({ record }) => record.quantity],
    ["Deal code", ({ record }) => record.dealCode],
    ["Discount %", ({ record }) => record.discountPct],
    ["Amount", ({ record }) => convertToDecimalString(record)],
    ["Currency", ({ record }) => record.currency],
    ["Payment reference", ({ record }) => record.paymentRef],
  ]);
}

/** A form can have two questions with one label. They share a cell. */
function getAnswerCell({ questions, answers }, label) {
  return questions
    .filter((question) => question.label === label && answers[question.id])
    .map((question) => answers[question.id])
    .join("\n");
}

/** Maps a response's id to its `{ score, comment }` follow-ups, oldest first. */
async function getFollowUpsByResponseId(db, responseIds) {
  const followUps = await db
    .select({
      responseId: alerts.responseId,
      score: alerts.followUpScore,
      comment: alerts.followUpComment,
    })
    .from(alerts)
    .where(
      and(
        equalsAny(alerts.responseId, responseIds),
        isNotNull(alerts.followUpScore),
      ),
    )
    .orderBy(alerts.followUpAt);
  return groupBy(followUps, "responseId");
}

/** A guest who stays unhappy can be asked more than once. Their follow-ups share a cell. */
function getFollowUpCell(followUps = [], fieldName) {
  return followUps.map((followUp) => followUp[fieldName] ?? "").join("\n");
}

async function buildFeedbackTable({ db }, range) {
  const rows = await listStayRecords(db, {
    table: feedbackResponses,
    instantColumn: feedbackResponses.createdAt,
    range,
  });
  const labels = uniq(
    rows.flatMap(({ record }) => record.questions.map(({ label }) => label)),
  );
  const followUps = await getFollowUpsByResponseId(
    db,
    rows.map(({ record }) => record.id),
  );

  return buildTable(rows, [
    ["Sent at", (row) => row.localTime],
    ["Form", ({ record }) => record.trigger],
    ...GUEST_COLUMNS,
    ["Overall score", ({ record }) => record.overallScore],
    ...labels.map((label) => [
      label,
      ({ record }) => getAnswerCell(record, label),
    ]),
    [
      "Follow-up score",
      ({ record }) => getFollowUpCell(followUps[record.id], "score"),
    ],
    [
      "Follow-up comment",
      ({ record }) => getFollowUpCell(followUps[record.id], "comment"),
    ],
  ]);
}

async function buildCheckInTable(
  { db, keyring },
  { hostelId, startDate, endDate },
) {
  const rows = await selectCheckIns(db, {
    checkIn: checkIns,
    booking: bookings,
  })
    .where(
      and(
        isListedCheckIn({ hostelId, status: "confirmed" }),
        isHostelStay(hostelId),
        between(bookings.arrival, startDate, endDate),
      ),
    )
    .orderBy(bookings.arrival, checkIns.fullName);

  return buildTable(rows, [
    ["Arrival", ({ booking }) => booking.arrival],
    ["Departure", ({ booking }) => booking.departure],
    ["Booking", ({ booking }) => booking.reference],
    ["Room", ({ booking }) => booking.room],
    ["Full name", ({ checkIn }) => checkIn.fullName],
    [
      "Date of birth",
      ({ checkIn }) => keyring.decrypt(checkIn.encryptedBirthDate),
    ],
    ["Nationality", ({ checkIn }) => checkIn.nationality],
    ["Document type", ({ checkIn }) => checkIn.docType],
    [
      "Document number",
      ({ checkIn }) => keyring.decrypt(checkIn.encryptedDocNumber),
    ],
  ]);
}

/** Maps an export kind to `(context, { hostelId, timezone, startDate, endDate }) => { header, rows }`. */
export const TABLE_BUILDERS = {
  orders: buildOrderTable,
  feedback: buildFeedbackTable,
  check_ins: buildCheckInTable,
};
