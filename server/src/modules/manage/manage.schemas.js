import { z } from "zod";
import { Id, Instant } from "../../http/schemas.js";

export const SetupStepName = z.enum([
  "profile",
  "bookings",
  "houseGuide",
  "team",
  "reviewUrl",
  "poster",
]);

export const SetupStepParams = z.object({ id: Id, stepName: SetupStepName });

export const SetupChecklist = z
  .object({
    steps: z.array(
      z.object({
        name: SetupStepName,
        isCompleted: z.boolean(),
        isSkipped: z.boolean(),
      }),
    ),
  })
  .meta({ id: "SetupChecklist" });

export const ManageSummary = z
  .object({
    todayOrderCount: z
      .int()
      .meta({ description: "Paid orders whose service date is today." }),
    lastImportedAt: Instant.nullable(),
    feedback: z
      .object({ responseCount: z.int(), averageScore: z.number().nullable() })
      .meta({ description: "The last 30 days, today included." }),
    contentCounts: z.object({
      offers: z.int(),
      deals: z.int(),
      tips: z.int(),
      forms: z.int(),
    }),
    campaigns: z.object({
      scheduledCount: z.int(),
      nextSendAt: Instant.nullable(),
    }),
  })
  .meta({ id: "ManageSummary" });
