import { z } from "zod";
import { Id, Instant } from "../../http/schemas.js";
import { FeedbackTrigger, Score } from "../feedback/feedback.schemas.js";
import { PmsSyncStatus } from "../pms/pms.schemas.js";

// An event has only the details that apply to its type.
const EventDetails = z
  .object({
    text: z.string().nullable(),
    status: z.string(),
    actorId: Id.nullable(),
    actorName: z.string().nullable(),
    pmsSync: PmsSyncStatus.nullable(),
    amountMinor: z.int(),
    currency: z.string(),
    discountPct: z.int(),
    isReadByGuest: z.boolean(),
    trigger: FeedbackTrigger,
    score: Score,
    isFollowUpRequested: z.boolean(),
  })
  .partial();

const TimelineEvent = EventDetails.extend({
  type: z.enum([
    "joined",
    "checkIn",
    "order",
    "request",
    "feedback",
    "note",
    "message",
    "deal",
    "alertResolved",
    "followUpScore",
  ]),
  // The id of the record that the event reports.
  id: Id,
  occurredAt: Instant,
}).meta({ id: "TimelineEvent" });

export const StayTimeline = z
  .object({ events: z.array(TimelineEvent) })
  .meta({ id: "StayTimeline" });
