import { z } from "zod";
import { PMS_ERROR_CODES } from "../../adapters/pmsAdapter.js";
import { pmsEventType, pmsSyncStatus } from "../../db/schema/pms.js";
import { HostelPageQuery } from "../../http/pagination.js";
import { Id, Instant } from "../../http/schemas.js";

export const PmsSyncStatus = z.enum(pmsSyncStatus.enumValues);
export const PmsErrorCode = z.enum(PMS_ERROR_CODES);

export const PmsSyncItemQuery = HostelPageQuery.extend({
  status: PmsSyncStatus.optional(),
});

export const PmsSyncItem = z
  .object({
    id: Id,
    hostelId: Id,
    bookingId: Id,
    reference: z.string(),
    surname: z.string(),
    eventType: z.enum(pmsEventType.enumValues),
    status: PmsSyncStatus,
    attemptCount: z.int(),
    nextAttemptAt: Instant.nullable(),
    lastErrorCode: PmsErrorCode.nullable(),
    createdAt: Instant,
    syncedAt: Instant.nullable(),
  })
  .meta({ id: "PmsSyncItem" });
