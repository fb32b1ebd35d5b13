import { z } from "zod";
import { Id, Instant, InstantInput, requiredText } from "../../http/schemas.js";
import { ACTIVITY_STATUSES } from "./activities.rules.js";

export const ActivityInput = z.object({
  id: Id.optional(),
  hostelId: Id,
  title: requiredText(80),
  startsAt: InstantInput,
  meetingPoint: requiredText(120),
  cap: z.int().min(2).max(50),
});

export const Activity = z
  .object({
    id: Id,
    threadId: Id,
    hostelId: Id,
    creatorId: Id,
    isCreatedByStaff: z.boolean(),
    cardMessageId: Id.meta({
      description:
        "The message that announces the activity. A report names it.",
    }),
    title: z.string(),
    startsAt: Instant,
    meetingPoint: z.string(),
    cap: z.int(),
    hidden: z.boolean(),
    status: z.enum(ACTIVITY_STATUSES),
    isPast: z
      .boolean()
      .meta({ description: "True once it started too long ago to be listed." }),
    members: z.array(z.object({ userId: Id, displayName: z.string() })),
    memberCount: z.int(),
    isMember: z.boolean(),
  })
  .meta({ id: "Activity" });
