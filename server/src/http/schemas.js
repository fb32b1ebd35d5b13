import { z } from "zod";

export const Id = z.uuid().toLowerCase();
export const IdParams = z.object({ id: Id });
export const HostelQuery = z.object({ hostelId: Id });

export const CalendarDate = z.iso
  .date()
  .refine((date) => date >= "1900-01-01" && date < "2200-01-01");
export const TimeOfDay = z.iso.time({ precision: z.TimePrecision.Minute });
/** An instant in a response. The service returns a Date. */
export const Instant = z.iso.datetime();
/** An instant in a request. The service receives a Date. */
export const InstantInput = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text));

export const Email = z.string().trim().toLowerCase().max(254).check(z.email());
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);

// Schema builders are nouns, like Zod's own.
const storableText = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes("\0"));

export const requiredText = (maxLength) => storableText(maxLength).min(1);

/** An absent value stays undefined. Null and blank text both become null. */
export const optionalText = (maxLength) =>
  storableText(maxLength)
    .transform((text) => text || null)
    .nullish();

export const ErrorBody = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.array(z.string())).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "ErrorBody" });
