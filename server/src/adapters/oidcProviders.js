import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import { createOidcClient } from "./oidcClient.js";

/** Google requires the scheme to equal the app's bundle id and application id. */
export const APP_REDIRECT_URL = "app.topbunk:/oauth2redirect";
export const APPLE_AUTHORIZE_PATH = "/auth/apple/authorize";
export const APPLE_CALLBACK_PATH = "/auth/apple/callback";
export const SCOPES = ["openid", "email"];

/**
 * Apple answers by form_post to an HTTPS address, and AppAuth accepts an answer only at the
 * redirect URL that it sent. So the server relays the request and the answer.
 */
function createAppleProvider({ apple, publicUrl }) {
  const { issuer, clientId, teamId, keyId, privateKey } = apple;
  const client = createOidcClient({ issuer });
  const callbackUrl = `${publicUrl}${APPLE_CALLBACK_PATH}`;

  async function createClientCredentials() {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(issuer)
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(createPrivateKey(privateKey));
    return { client_id: clientId, client_secret: clientSecret };
  }

  return {
    clientIds: { ios: clientId, android: clientId },
    usesPkce: false,
    verifyIdToken: client.verifyIdToken,

    async getEndpoints() {
      const metadata = await client.getMetadata();
      return {
        authorizationEndpoint: `${publicUrl}${APPLE_AUTHORIZE_PATH}`,
        tokenEndpoint: metadata.token_endpoint,
      };
    },

    async buildAuthorizationUrl({ state, nonce }) {
      const metadata = await client.getMetadata();
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: callbackUrl,
        response_type: "code",
        response_mode: "form_post",
        // Apple returns an id token without the openid scope.
        scope: "email",
        state,
        nonce,
      });
      return `${metadata.authorization_endpoint}?${query}`;
    },

    async exchangeCode({ authorizationCode }) {
      return client.exchangeCode({
        ...(await createClientCredentials()),
        code: authorizationCode,
        redirect_uri: callbackUrl,
      });
    },

    async revokeRefreshToken(refreshToken) {
      await client.revokeToken({
        ...(await createClientCredentials()),
        token: refreshToken,
        token_type_hint: "refresh_token",
      });
    },
  };
}

/** Google's iOS and Android clients are public: PKCE replaces the client secret. */
function createGoogleProvider({ google }) {
  const { issuer, iosClientId, androidClientId } = google;
  // Google's `iss` claim may lack the scheme.
  const client = createOidcClient({
    issuer,
    issuerAliases: [new URL(issuer).host],
  });

  return {
    clientIds: { ios: iosClientId, android: androidClientId },
    usesPkce: true,
    verifyIdToken: client.verifyIdToken,

    async getEndpoints() {
      const metadata = await client.getMetadata();
      return {
        authorizationEndpoint: metadata.authorization_endpoint,
        tokenEndpoint: metadata.token_endpoint,
      };
    },

    async exchangeCode({ clientId, authorizationCode, codeVerifier }) {
      const { idToken } = await client.exchangeCode({
        client_id: clientId,
        code: authorizationCode,
        code_verifier: codeVerifier,
        redirect_uri: APP_REDIRECT_URL,
      });
      return { idToken };
    },
  };
}

/** A provider is configured for a platform when its `clientIds` has a value for that platform. */
export function createOidcProviders(config) {
  return {
    apple: createAppleProvider(config),
    google: createGoogleProvider(config),
  };
}
