import { describe, expect, onTestFinished, test } from "vitest";
import {
  authorizeAtProvider,
  buildTrustedClaims,
  postPlatformVerification,
  signInWithProvider,
} from "../factories/platformSignIn.js";
import {
  createApiClient,
  createUser,
  generateEmail,
} from "../factories/users.js";
import { server } from "../support/testServer.js";

const client = createApiClient(server);

const authorizeNewUser = (provider, platform) =>
  authorizeAtProvider(server, {
    provider,
    platform,
    claims: buildTrustedClaims(generateEmail()),
  });

describe.each(["apple", "google"])("%s", (provider) => {
  test.each(["ios", "android"])(
    "creates an account and a session on %s",
    async (platform) => {
      const email = generateEmail();
      const claims = buildTrustedClaims(email, { sub: platform });

      const { body } = await signInWithProvider(server, {
        provider,
        platform,
        claims,
      });

      const response = await createApiClient(server, body.session.token).get(
        "/me",
      );
      expect(response.body.user).toMatchObject({
        email,
        authSubject: `${provider}:${platform}`,
      });
    },
  );

  test.each([
    ["aud", "another-app"],
    ["iss", "https://issuer.example"],
    ["nonce", "another-nonce"],
    ["nonce", undefined],
    ["exp", 1_000_000_000],
    ["exp", undefined],
  ])("rejects an id token with %s=%s", async (claimName, value) => {
    const user = await createUser(server);
    const claims = buildTrustedClaims(user.email, { [claimName]: value });

    const response = await signInWithProvider(server, { provider, claims });

    expect(response.status).toBe(403);
    expect(response.body).toEqual({
      code: "PLATFORM_SIGN_IN_FAILED",
      message: expect.stringContaining(`"${claimName}"`),
    });
  });

  test("rejects a new identity without an email claim", async () => {
    const response = await signInWithProvider(server, {
      provider,
      claims: { sub: "no-email" },
    });

    expect(response.body.code).toBe("PLATFORM_SIGN_IN_FAILED");
  });

  test("rejects an authorization code with the rawNonce of another sign-in", async () => {
    const verification = await authorizeNewUser(provider);
    const { rawNonce } = await authorizeNewUser(provider);

    const response = await postPlatformVerification(server, {
      ...verification,
      rawNonce,
    });

    expect(response.status).toBe(403);
  });

  test("answers 503 while the provider is down", async () => {
    const verification = await authorizeNewUser(provider);
    server.oidcProvider.isDown = true;
    onTestFinished(() => {
      server.oidcProvider.isDown = false;
    });

    const response = await postPlatformVerification(server, verification);

    expect(response.status).toBe(503);
    expect(response.body.code).toBe("SIGN_IN_PROVIDER_UNAVAILABLE");
  });
});

test("rejects a Google authorization code with the wrong codeVerifier", async () => {
  const verification = await authorizeNewUser("google");

  const response = await postPlatformVerification(server, {
    ...verification,
    codeVerifier: "x".repeat(43),
  });

  expect(response.status).toBe(403);
});

describe("Apple relay", () => {
  const postCallback = (fields) =>
    client.post("/auth/apple/callback").type("form").send(fields);

  test("asks for a form_post to the server, whatever redirect_uri the caller names", async () => {
    const response = await client.get("/auth/apple/authorize", {
      state: "state-1",
      nonce: "nonce-1",
      redirect_uri: "https://other.example",
    });

    const { searchParams } = new URL(response.headers.location);
    expect(Object.fromEntries(searchParams)).toEqual({
      client_id: "app.topbunk.signin",
      redirect_uri: `${server.url}/auth/apple/callback`,
      response_type: "code",
      response_mode: "form_post",
      scope: "email",
      state: "state-1",
      nonce: "nonce-1",
    });
  });

  test.each([
    [{ code: "a&b" }, "code=a%26b"],
    [{ error: "user_cancelled_authorize" }, "error=access_denied"],
    [{ error: "invalid_request" }, "error=server_error"],
  ])("redirects %o to the app as %s", async (fields, expectedParameter) => {
    const response = await postCallback({ state: "state-1", ...fields });

    expect(response.status).toBe(303);
    expect(response.headers.location).toBe(
      `app.topbunk:/oauth2redirect?state=state-1&${expectedParameter}`,
    );
  });
});
