import { createApiClient, getResponseBody } from "./users.js";

/** Signs in at the fake provider, which puts `claims` in the id token. Returns the body for postPlatformVerification. */
export async function authorizeAtProvider(
  server,
  { provider, platform = "ios", claims },
) {
  const { authorizationRequest, rawNonce } = await getResponseBody(
    createApiClient(server).post("/auth/platform/start", {
      provider,
      platform,
    }),
  );
  const authorization = await server.oidcProvider.authorize(
    authorizationRequest,
    claims,
  );
  return { provider, platform, rawNonce, ...authorization };
}

export function postPlatformVerification(server, body) {
  return createApiClient(server).post("/auth/platform/verify", body);
}

/** Runs the whole flow and returns the last response. */
export async function signInWithProvider(server, options) {
  return postPlatformVerification(
    server,
    await authorizeAtProvider(server, options),
  );
}

/** Claims with which both providers vouch for `email`. */
export function buildTrustedClaims(email, claims) {
  return { email, email_verified: true, hd: "example.com", ...claims };
}
