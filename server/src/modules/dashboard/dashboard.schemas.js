import { z } from "zod";
import { CalendarDate } from "../../http/schemas.js";

export const Dashboard = z
  .object({
    today: CalendarDate,
    arrivalCount: z.int(),
    pendingCheckInCount: z.int(),
    openRequestCount: z
      .int()
      .meta({ description: "Requests that are not resolved." }),
    pms: z.object({
      isConnected: z.boolean(),
      pendingCount: z.int(),
      failedCount: z.int(),
      syncedTodayCount: z.int(),
    }),
  })
  .meta({ id: "Dashboard" });
