import { z } from "zod";

/** Accepts any text, so that the page can show an invalid value again beside its error. */
export const DeletionForm = z.object({
  email: z.string().default(""),
  code: z.string().optional().meta({
    description:
      "Without it, a code is emailed. With it, the account is deleted.",
  }),
});
