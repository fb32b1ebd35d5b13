import { z } from "zod";
import { Id, Instant, requiredText } from "../../http/schemas.js";

export const ReplyTemplateInput = z.object({
  id: Id.optional(),
  hostelId: Id,
  text: requiredText(500),
});

export const ReplyTemplate = z
  .object({ id: Id, hostelId: Id, text: z.string(), createdAt: Instant })
  .meta({ id: "ReplyTemplate" });
