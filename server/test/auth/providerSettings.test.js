import { afterAll, expect, test } from "vitest";
import { loadConfig } from "../../src/config.js";
import { createApiClient } from "../factories/users.js";
import { startTestServer } from "../support/startTestServer.js";

const server = await startTestServer({
  settings: {
    APPLE_CLIENT_ID: "",
    APPLE_TEAM_ID: "",
    APPLE_KEY_ID: "",
    APPLE_PRIVATE_KEY: "",
    GOOGLE_IOS_CLIENT_ID: "",
    TERMS_URL: "https://hostel.example/terms",
    PRIVACY_URL: "",
  },
});
afterAll(server.stop);

const client = createApiClient(server);

const loadConfigWith = (settings) =>
  loadConfig({
    DATABASE_URL: server.databaseUrl,
    PUBLIC_URL: server.url,
    APP_SECRET: "x".repeat(32),
    SMTP_URL: server.smtp.url,
    MAIL_FROM: "hello@topbunk.example",
    ...server.oidcProvider.settings,
    ...settings,
  });

test("lists only the configured providers and links", async () => {
  const response = await client.get("/app-config");

  expect(response.body).toEqual({
    signInProviders: { ios: [], android: ["google"] },
    termsUrl: "https://hostel.example/terms",
    privacyUrl: null,
  });
});

test("refuses a sign-in on a platform without a client id", async () => {
  const response = await client.post("/auth/platform/verify", {
    provider: "google",
    platform: "ios",
    authorizationCode: "code",
    rawNonce: "nonce",
  });

  expect(response.status).toBe(404);
});

test("refuses the Apple relay without Apple's settings", async () => {
  const response = await client.get("/auth/apple/authorize", {
    state: "state",
    nonce: "nonce",
  });

  expect(response.status).toBe(404);
});

test.each([
  ["APPLE_KEY_ID", ""],
  ["APPLE_PRIVATE_KEY", "not a key"],
  ["FALLBACK_APP_SECRET", "too short"],
  ["PAYMENT_GATEWAY_SECRET", "whsec_abcde"],
  ["TERMS_URL", "javascript:alert(1)"],
])("start-up names the setting %s with value %j", (name, value) => {
  expect(() => loadConfigWith({ [name]: value })).toThrow(
    `Setting ${name} is missing or invalid`,
  );
});

test("accepts APPLE_PRIVATE_KEY with escaped line breaks", () => {
  const pem = server.oidcProvider.settings.APPLE_PRIVATE_KEY;

  const config = loadConfigWith({
    APPLE_PRIVATE_KEY: pem.replaceAll("\n", "\\n"),
  });

  expect(config.apple.privateKey).toBe(pem);
});
