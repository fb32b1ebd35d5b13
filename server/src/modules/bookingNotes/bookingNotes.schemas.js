import { z } from "zod";
import { Id, Instant, requiredText } from "../../http/schemas.js";
import { PmsSyncStatus } from "../pms/pms.schemas.js";

export const BookingNoteInput = z.object({
  id: Id.optional(),
  text: requiredText(1000),
});

export const BookingNote = z
  .object({
    id: Id,
    bookingId: Id,
    authorId: Id.nullable(),
    authorName: z.string().nullable(),
    text: z.string(),
    pmsSync: PmsSyncStatus.nullable(),
    createdAt: Instant,
  })
  .meta({ id: "BookingNote" });
