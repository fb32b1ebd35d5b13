import { generateKeyPairSync, hash } from "node:crypto";
import express from "express";
import { jwtVerify } from "jose";
import { startLoopbackServer } from "./loopbackServer.js";
import { createFakeIssuer } from "./oidc/fakeIssuer.js";
import { runAuthorizationFlow } from "./oidc/fakeUserAgent.js";

const APPLE_CLIENT_ID = "app.topbunk.signin";
const APPLE_TEAM_ID = "FAKETEAMID";

/** Returns middleware that refuses a request without Apple's signed client secret. */
function createClientSecretCheck({ publicKey, audience }) {
  return async (request, response, next) => {
    try {
      await jwtVerify(request.body.client_secret, publicKey, {
        algorithms: ["ES256"],
        issuer: APPLE_TEAM_ID,
        subject: APPLE_CLIENT_ID,
        audience,
        requiredClaims: ["iat", "exp"],
      });
      next();
    } catch {
      response.status(400).json({ error: "invalid_client" });
    }
  };
}

/** Starts loopback issuers for Apple and Google. Set `isDown` to make both answer 503. */
export async function startFakeOidcProvider({ apiUrl }) {
  const app = express();
  const { url, stop } = await startLoopbackServer(app);
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const claimsByCode = new Map();

  const settings = {
    APPLE_ISSUER: `${url}/apple`,
    APPLE_CLIENT_ID,
    APPLE_TEAM_ID,
    APPLE_KEY_ID: "FAKEKEYID0",
    APPLE_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
    GOOGLE_ISSUER: `${url}/google`,
    GOOGLE_IOS_CLIENT_ID: "fake-ios-client",
    GOOGLE_ANDROID_CLIENT_ID: "fake-android-client",
  };

  /** Signs in at the provider, as the app's `platformSignIn.requestAuthorization` does. `claims` go into the id token. */
  async function authorize(authorizationRequest, claims) {
    const authorization = await runAuthorizationFlow(
      { apiUrl, providerUrl: url },
      authorizationRequest,
    );
    claimsByCode.set(authorization.authorizationCode, {
      sub: hash("sha256", String(claims.email)),
      ...claims,
    });
    return authorization;
  }

  const fake = { settings, isDown: false, revokedTokens: [], authorize, stop };

  app.use((request, response, next) =>
    fake.isDown ? response.sendStatus(503) : next(),
  );
  app.post(
    ["/apple/token", "/apple/revoke"],
    express.urlencoded(),
    createClientSecretCheck({ publicKey, audience: settings.APPLE_ISSUER }),
  );
  app.post("/apple/revoke", (request, response) => {
    fake.revokedTokens.push(request.body.token);
    response.end();
  });
  app.use(
    "/apple",
    createFakeIssuer({ url: settings.APPLE_ISSUER, claimsByCode }),
  );
  app.use(
    "/google",
    createFakeIssuer({ url: settings.GOOGLE_ISSUER, claimsByCode }),
  );

  // For the preview, whose browser cannot follow a redirect to the app's URL scheme.
  app.post(
    "/preview-authorization",
    express.json({ type: "text/plain" }),
    async (request, response) => {
      const { authorizationRequest, claims } = request.body;
      response
        .set("Access-Control-Allow-Origin", "*")
        .json(await authorize(authorizationRequest, claims));
    },
  );

  return fake;
}
