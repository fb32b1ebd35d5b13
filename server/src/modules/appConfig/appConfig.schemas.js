import { z } from "zod";
import { SignInProvider } from "../auth/platformSignIn.schemas.js";

export const AppConfig = z
  .object({
    signInProviders: z.object({
      ios: z.array(SignInProvider),
      android: z.array(SignInProvider),
    }),
    termsUrl: z.string().nullable(),
    privacyUrl: z.string().nullable(),
  })
  .meta({ id: "AppConfig" });
