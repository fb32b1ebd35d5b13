import { z } from "zod";
import { alertStatus } from "../../db/schema/feedback.js";
import { HostelPageQuery } from "../../http/pagination.js";
import { CalendarDate, Id, Instant } from "../../http/schemas.js";
import { CommentInput, Score } from "./feedback.schemas.js";

export const Alert = z
  .object({
    id: Id,
    hostelId: Id,
    stayId: Id,
    responseId: Id,
    guestName: z.string().nullable(),
    room: z.string().nullable(),
    departure: CalendarDate,
    isRepeat: z.boolean(),
    score: Score,
    comment: z.string().nullable(),
    status: z.enum(alertStatus.enumValues),
    claimedBy: Id.nullable(),
    claimerName: z.string().nullable(),
    isFollowUpRequested: z.boolean(),
    followUpScore: Score.nullable(),
    createdAt: Instant,
  })
  .meta({ id: "Alert" });

export const AlertQuery = HostelPageQuery.extend({
  filter: z.enum(["unresolved", "resolved"]).default("unresolved"),
  stayId: Id.optional(),
});

export const AlertReceiptInput = z.object({
  isInForeground: z.boolean().default(true),
});

export const AlertResolutionInput = z.object({
  requestFollowUpScore: z.boolean().default(false),
});

export const FollowUpScoreInput = z.object({
  score: Score,
  comment: CommentInput,
});

export const FollowUpScore = z
  .object({
    responseId: Id,
    score: Score,
    comment: z.string().nullable(),
    unhappy: z.boolean(),
    reviewUrl: z.string().nullable(),
  })
  .meta({ id: "FollowUpScore" });
