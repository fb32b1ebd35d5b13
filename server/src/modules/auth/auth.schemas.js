import { z } from "zod";
import { Email, requiredText } from "../../http/schemas.js";
import { DEFAULT_LOCALE } from "../../i18n.js";
import { Locale, User } from "../users/users.schemas.js";

export const SignInCodeRequest = z.object({
  email: Email,
  locale: Locale.default(DEFAULT_LOCALE),
});

export const SignInCodeVerification = SignInCodeRequest.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/),
  linkToken: requiredText(100).optional().meta({
    description:
      "From verifyPlatformSignIn. Links that identity to the account.",
  }),
});

export const Session = z
  .object({ token: z.string(), user: User })
  .meta({ id: "Session" });
