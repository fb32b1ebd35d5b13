import { z } from "zod";
import { Instant } from "../../http/schemas.js";
import { PmsErrorCode } from "./pms.schemas.js";

export const PmsConnectionInput = z.object({
  url: z.url({ protocol: /^https?$/ }).max(500),
});

export const PmsSecret = z.object({ secret: z.string() });

export const PmsTestResult = z.object({ errorCode: PmsErrorCode.nullable() });

export const PmsConnectionStatus = z
  .object({
    connection: z
      .object({
        url: z.string(),
        lastAttemptAt: Instant.nullable(),
        lastErrorCode: PmsErrorCode.nullable(),
      })
      .nullable(),
    webhookUrl: z
      .string()
      .meta({ description: "Where the PMS sends bookings.updated." }),
  })
  .meta({ id: "PmsConnectionStatus" });
