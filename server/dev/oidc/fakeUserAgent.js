import { hash } from "node:crypto";
import {
  APPLE_AUTHORIZE_PATH,
  APPLE_CALLBACK_PATH,
} from "../../src/adapters/oidcProviders.js";
import { generateToken } from "../../src/keyring.js";

async function getRedirectUrl(url, options) {
  const response = await fetch(url, { ...options, redirect: "manual" });
  const text = await response.text();
  if (!response.headers.has("location")) {
    throw new Error(`url=${url} answered status=${response.status}: ${text}`);
  }
  return new URL(response.headers.get("location"));
}

function buildQuery({ clientId, redirectUrl, scopes, nonce }, extraParameters) {
  return new URLSearchParams({
    response_type: "code",
    client_id: clientId,
    redirect_uri: redirectUrl,
    scope: scopes.join(" "),
    state: generateToken(),
    nonce,
    ...extraParameters,
  });
}

async function authorizeWithApple(
  { apiUrl, providerUrl },
  authorizationRequest,
) {
  const { search } = await getRedirectUrl(
    `${apiUrl}${APPLE_AUTHORIZE_PATH}?${buildQuery(authorizationRequest)}`,
  );
  const callbackUrl = await getRedirectUrl(
    `${providerUrl}/apple/authorize${search}`,
  );
  // oauth2-mock-server has no form_post mode, so its query parameters are posted here.
  const appUrl = await getRedirectUrl(`${apiUrl}${APPLE_CALLBACK_PATH}`, {
    method: "POST",
    body: callbackUrl.searchParams,
  });
  return { authorizationCode: appUrl.searchParams.get("code") };
}

async function authorizeWithGoogle({ providerUrl }, authorizationRequest) {
  const codeVerifier = generateToken();
  const query = buildQuery(authorizationRequest, {
    code_challenge: hash("sha256", codeVerifier, "base64url"),
    code_challenge_method: "S256",
  });
  const appUrl = await getRedirectUrl(
    `${providerUrl}/google/authorize?${query}`,
  );
  return { authorizationCode: appUrl.searchParams.get("code"), codeVerifier };
}

/** Makes the requests of AppAuth and the phone's browser, to `urls.apiUrl` and `urls.providerUrl` only. */
export function runAuthorizationFlow(urls, authorizationRequest) {
  return authorizationRequest.authorizationEndpoint.endsWith(
    APPLE_AUTHORIZE_PATH,
  )
    ? authorizeWithApple(urls, authorizationRequest)
    : authorizeWithGoogle(urls, authorizationRequest);
}
