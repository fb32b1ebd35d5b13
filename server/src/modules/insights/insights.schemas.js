import { z } from "zod";
import { CalendarDate, HostelQuery, Id } from "../../http/schemas.js";

const DAY_COUNTS = [7, 30, 90];

export const InsightsQuery = HostelQuery.extend({
  dayCount: z.coerce
    .number()
    .refine((dayCount) => DAY_COUNTS.includes(dayCount))
    .default(30),
});

const IntervalScore = z.object({
  startDate: CalendarDate,
  endDate: CalendarDate,
  responseCount: z.int(),
  averageScore: z.number().nullable(),
});

const PeriodFigures = IntervalScore.extend({
  reviewOpenCount: z.int(),
  unhappyGuestCount: z.int(),
  recoveredGuestCount: z.int(),
  revenueMinor: z.int(),
  orderCount: z.int(),
  arrivalCount: z.int(),
  phoneCheckInPct: z.int().nullable(),
  medianFirstReplySeconds: z.number().nullable(),
}).meta({ id: "PeriodFigures" });

export const Insights = z
  .object({
    current: PeriodFigures,
    previous: PeriodFigures,
    scoreSeries: z.array(IntervalScore),
    questionScores: z.array(
      z.object({
        label: z.string(),
        averageScore: z.number(),
        answerCount: z.int(),
      }),
    ),
    bestSellers: z.array(
      z.object({
        offerId: Id,
        title: z.string(),
        quantity: z.int(),
        revenueMinor: z.int(),
      }),
    ),
  })
  .meta({ id: "Insights" });
