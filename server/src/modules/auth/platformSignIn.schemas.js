import { z } from "zod";
import { requiredText } from "../../http/schemas.js";
import { DEFAULT_LOCALE } from "../../i18n.js";
import { Locale } from "../users/users.schemas.js";
import { Session } from "./auth.schemas.js";

// Printable ASCII, as in RFC 6749. Other characters would make the relay's Location header too long.
const OauthParameter = requiredText(2048).regex(/^[ -~]*$/);

export const SignInProvider = z.enum(["apple", "google"]);

export const PlatformSignInRequest = z.object({
  provider: SignInProvider,
  platform: z.enum(["ios", "android"]),
});

const AuthorizationRequest = z
  .object({
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
    clientId: z.string(),
    redirectUrl: z.string(),
    scopes: z.array(z.string()),
    nonce: z.string(),
    usesPkce: z.boolean(),
  })
  .meta({ id: "AuthorizationRequest" });

export const PlatformSignInStart = z.object({
  authorizationRequest: AuthorizationRequest,
  rawNonce: z.string().meta({
    description:
      "The secret whose SHA-256 hash is the nonce. Send it only to verifyPlatformSignIn.",
  }),
});

export const PlatformSignInVerification = PlatformSignInRequest.extend({
  authorizationCode: OauthParameter,
  codeVerifier: OauthParameter.optional(),
  rawNonce: OauthParameter,
  locale: Locale.default(DEFAULT_LOCALE),
});

export const PlatformSignInResult = z.discriminatedUnion("status", [
  z.object({ status: z.literal("signed_in"), session: Session }),
  z.object({
    status: z.literal("code_required"),
    email: z.string(),
    linkToken: z.string(),
  }),
]);

export const AppleAuthorizationQuery = z.object({
  state: OauthParameter,
  nonce: OauthParameter,
});

export const AppleAuthorizationResponse = z.object({
  state: OauthParameter,
  code: OauthParameter.optional(),
  error: OauthParameter.optional(),
});
