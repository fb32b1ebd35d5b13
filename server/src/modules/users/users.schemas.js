import { z } from "zod";
import { Id, Instant, requiredText } from "../../http/schemas.js";
import { LOCALES } from "../../i18n.js";

export const Locale = z.enum(LOCALES);

export const User = z
  .object({
    id: Id,
    authSubject: z.string().meta({
      description:
        "The identity that created the account, with the prefix email:, apple: or google:.",
    }),
    email: z.string(),
    displayName: z
      .string()
      .meta({ description: "Empty until the user chooses one." }),
    locale: Locale,
    campaignsEnabled: z.boolean(),
    communityRulesAccepted: z.boolean(),
    pushToken: z
      .string()
      .nullable()
      .meta({ description: "The token of the calling session." }),
    createdAt: Instant,
  })
  .meta({ id: "User" });

export const UserChanges = z
  .object({
    displayName: requiredText(60),
    pushToken: requiredText(200).nullable(),
    campaignsEnabled: z.boolean(),
    communityRulesAccepted: z.boolean(),
    locale: Locale,
  })
  .partial();
