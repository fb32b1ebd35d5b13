import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { foreignId, instant, primaryId } from "../columns.js";
import { hostels } from "./hostels.js";
import { stays } from "./stays.js";
import { users } from "./users.js";

export const feedbackTrigger = pgEnum("feedback_trigger", [
  "mid_stay",
  "checkout",
]);
export const alertStatus = pgEnum("alert_status", [
  "open",
  "claimed",
  "resolved",
]);

export const feedbackForms = pgTable(
  "feedback_forms",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    trigger: feedbackTrigger().notNull(),
    // [{ id, type, label }]: the questions that follow the overall rating.
    questions: jsonb().notNull(),
    active: boolean().notNull(),
    // Null for the forms that a new hostel starts with.
    createdBy: foreignId(users, "set null"),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdBy),
    index().on(table.hostelId, table.trigger, table.createdAt, table.id),
    uniqueIndex()
      .on(table.hostelId, table.trigger)
      .where(sql`active`),
  ],
);

export const feedbackResponses = pgTable(
  "feedback_responses",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    stayId: foreignId(stays).notNull(),
    // Null after the form is deleted.
    formId: foreignId(feedbackForms, "set null"),
    trigger: feedbackTrigger().notNull(),
    // A copy of the form's questions at the time of the response.
    questions: jsonb().notNull(),
    // Maps question ids to a rating or text.
    answers: jsonb().notNull(),
    overallScore: integer().notNull(),
    unhappy: boolean().notNull(),
    reviewOpenedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.stayId, table.formId),
    index().on(table.formId),
    index().on(table.hostelId, table.createdAt, table.id),
    index().on(table.hostelId, table.unhappy, table.createdAt, table.id),
  ],
);

export const alerts = pgTable(
  "alerts",
  {
    id: primaryId(),
    hostelId: foreignId(hostels).notNull(),
    stayId: foreignId(stays).notNull(),
    responseId: foreignId(feedbackResponses).notNull(),
    // True when the follow-up score of an earlier alert opened this one.
    isRepeat: boolean().notNull().default(false),
    score: integer().notNull(),
    comment: text(),
    status: alertStatus().notNull().default("open"),
    createdAt: instant().notNull(),
    // Each deadline is cleared when its email is sent or no longer needed.
    staffEmailDueAt: instant(),
    managerEmailDueAt: instant(),
    claimedBy: foreignId(users, "set null"),
    resolvedBy: foreignId(users, "set null"),
    resolvedAt: instant(),
    isFollowUpRequested: boolean().notNull().default(false),
    followUpScore: integer(),
    followUpComment: text(),
    followUpAt: instant(),
  },
  (table) => [
    index().on(table.hostelId, table.createdAt, table.id),
    index("alerts_unresolved_index")
      .on(table.hostelId, table.createdAt, table.id)
      .where(sql`resolved_at is null`),
    index().on(table.stayId),
    index().on(table.responseId),
    index().on(table.claimedBy),
    index().on(table.resolvedBy),
    index()
      .on(table.staffEmailDueAt)
      .where(sql`staff_email_due_at is not null`),
    index()
      .on(table.managerEmailDueAt)
      .where(sql`manager_email_due_at is not null`),
  ],
);
