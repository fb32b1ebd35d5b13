import { SignInRejectedError } from "../../adapters/oidcClient.js";
import { APP_REDIRECT_URL, SCOPES } from "../../adapters/oidcProviders.js";
import { runTransaction } from "../../db/transaction.js";
import { NotFoundError } from "../../http/errors.js";
import { Email } from "../../http/schemas.js";
import { generateToken, hashToken } from "../../keyring.js";
import { signInVerifiedEmail } from "./auth.service.js";
import {
  createPendingIdentity,
  findLinkedEmail,
} from "./identities.service.js";
import {
  convertAppleResponse,
  isEmailTrusted,
} from "./platformSignIn.rules.js";
import { sendSignInCode } from "./signInCodes.service.js";

// maxCount is high, because all guests on a hostel's Wi-Fi share one IP address.
const PLATFORM_SIGN_INS_PER_IP = {
  name: "platformSignInsPerIp",
  maxCount: 2000,
  windowSeconds: 3600,
};

function assertConfigured({ provider, clientId }) {
  if (!clientId) {
    throw new NotFoundError(
      "SIGN_IN_PROVIDER_UNAVAILABLE",
      `provider=${provider} has no client id for the platform`,
    );
  }
}

function getConfiguredProvider({ oidcProviders }, { provider, platform }) {
  const oidcProvider = oidcProviders[provider];
  const clientId = oidcProvider.clientIds[platform];
  assertConfigured({ provider, clientId });
  return { oidcProvider, clientId };
}

export function listConfiguredProviders({ oidcProviders }, platform) {
  return Object.keys(oidcProviders).filter(
    (provider) => oidcProviders[provider].clientIds[platform],
  );
}

export async function startPlatformSignIn(context, { provider, platform }) {
  const { oidcProvider, clientId } = getConfiguredProvider(context, {
    provider,
    platform,
  });
  // Only the hash passes through the browser, so another app that intercepts the redirect cannot use its code.
  const rawNonce = generateToken();

  return {
    rawNonce,
    authorizationRequest: {
      ...(await oidcProvider.getEndpoints()),
      clientId,
      redirectUrl: APP_REDIRECT_URL,
      scopes: SCOPES,
      nonce: hashToken(rawNonce),
      usesPkce: oidcProvider.usesPkce,
    },
  };
}

export function buildAppleAuthorizationUrl(
  { config, oidcProviders },
  { state, nonce },
) {
  assertConfigured({ provider: "apple", clientId: config.apple.clientId });
  return oidcProviders.apple.buildAuthorizationUrl({ state, nonce });
}

export function buildAppRedirectUrl(appleResponse) {
  const query = new URLSearchParams(convertAppleResponse(appleResponse));
  return `${APP_REDIRECT_URL}?${query}`;
}

async function redeemAuthorizationCode(
  context,
  { provider, platform, authorizationCode, codeVerifier, rawNonce },
) {
  const { oidcProvider, clientId } = getConfiguredProvider(context, {
    provider,
    platform,
  });
  const { idToken, refreshToken } = await oidcProvider.exchangeCode({
    clientId,
    authorizationCode,
    codeVerifier,
  });
  const claims = await oidcProvider.verifyIdToken({
    idToken,
    clientId,
    nonce: hashToken(rawNonce),
  });

  const identity = {
    authSubject: `${provider}:${claims.sub}`,
    encryptedRefreshToken:
      refreshToken && context.keyring.encrypt(refreshToken),
  };
  return { claims, identity };
}

function parseEmailClaim(claims) {
  const { data: email } = Email.safeParse(claims.email);
  if (!email) {
    throw new SignInRejectedError('The id token has no valid "email" claim');
  }
  return email;
}

export async function verifyPlatformSignIn(
  context,
  { locale, ipAddress, ...authorization },
) {
  await context.rateLimiter.consume(PLATFORM_SIGN_INS_PER_IP, ipAddress);
  const { claims, identity } = await redeemAuthorizationCode(
    context,
    authorization,
  );
  const linkedEmail = await findLinkedEmail(context.db, identity.authSubject);
  const email = linkedEmail ?? parseEmailClaim(claims);

  if (linkedEmail || isEmailTrusted(authorization.provider, claims)) {
    const session = await runTransaction(context.db, (tx) =>
      signInVerifiedEmail(context, tx, { email, locale, identity }),
    );
    return { status: "signed_in", session };
  }

  // Also when `email` has no account: creating one would take its invites and be shared with its real owner later.
  await sendSignInCode(context, { email, locale, ipAddress });
  const linkToken = await createPendingIdentity(context, { email, identity });
  return { status: "code_required", email, linkToken };
}
