import { z } from "zod";
import { exportKind } from "../../db/schema/exportLinks.js";
import { CalendarDate, Id, Instant } from "../../http/schemas.js";

export const ExportLinkInput = z.object({
  hostelId: Id,
  kind: z.enum(exportKind.enumValues),
  startDate: CalendarDate,
  endDate: CalendarDate,
});

// `path` is relative to the API's address.
export const ExportLink = z
  .object({ path: z.string(), expiresAt: Instant })
  .meta({ id: "ExportLink" });

export const ExportParams = z.object({ token: z.string().max(100) });
