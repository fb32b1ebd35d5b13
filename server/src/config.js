import { createPrivateKey } from "node:crypto";
import { z } from "zod";

const httpUrl = z.url({ protocol: /^https?$/ });
const baseUrl = httpUrl.transform((url) => url.replace(/\/$/, ""));
const port = z.coerce.number().int().min(0).max(65535);
const appSecret = z.string().min(32);
const webhookSecret = z
  .string()
  .refine(
    (secret) =>
      /^whsec_./.test(secret) &&
      z.regexes.base64.test(secret.replace("whsec_", "")),
    "expected whsec_ followed by base64",
  );
const ipAddressList = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6()])));

function isP256PrivateKey(pem) {
  try {
    return (
      createPrivateKey(pem).asymmetricKeyDetails.namedCurve === "prime256v1"
    );
  } catch {
    return false;
  }
}

// Accepts "\n" for a line break, because many environment files hold single-line values only.
const p256PrivateKey = z
  .string()
  .transform((pem) => pem.replaceAll("\\n", "\n"))
  .refine(isP256PrivateKey, "expected the PEM text of a P-256 private key");

/** Each group is set whole or not at all. */
const SETTING_GROUPS = [
  ["PAYMENT_GATEWAY_URL", "PAYMENT_GATEWAY_SECRET"],
  ["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
];

function checkSettingGroups(settings, refinementContext) {
  for (const names of SETTING_GROUPS) {
    const presentName = names.find((name) => settings[name]);
    const missingName = names.find((name) => !settings[name]);
    if (presentName && missingName) {
      refinementContext.addIssue({
        code: "custom",
        path: [missingName],
        message: `must be set together with ${presentName}`,
      });
    }
  }
}

const DatabaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
});

const StorageSettings = DatabaseSettings.extend({
  APP_SECRET: appSecret,
  FALLBACK_APP_SECRET: appSecret.optional(),
});

const ServerSettings = StorageSettings.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  PUBLIC_URL: baseUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  PAYMENT_GATEWAY_URL: baseUrl.optional(),
  PAYMENT_GATEWAY_SECRET: webhookSecret.optional(),
  PMS_ALLOWED_IPS: ipAddressList.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(8),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),
  TERMS_URL: httpUrl.optional(),
  PRIVACY_URL: httpUrl.optional(),
  APPLE_ISSUER: baseUrl.default("https://appleid.apple.com"),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: p256PrivateKey.optional(),
  GOOGLE_ISSUER: baseUrl.default("https://accounts.google.com"),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
}).superRefine(checkSettingGroups);

function parseSettings(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== "",
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) =>
        `Setting ${path[0]} is missing or invalid: ${message}`,
    );
    throw new Error(lines.join("\n"));
  }
  return result.data;
}

export function loadDatabaseUrl(environment) {
  return parseSettings(DatabaseSettings, environment).DATABASE_URL;
}

/** Returns the part of the configuration that reads and writes encrypted columns. */
export function loadStorageConfig(environment) {
  const settings = parseSettings(StorageSettings, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    appSecret: settings.APP_SECRET,
    fallbackAppSecret: settings.FALLBACK_APP_SECRET,
  };
}

/** Throws an error with the name of each missing or invalid variable in `environment`. */
export function loadConfig(environment) {
  const settings = parseSettings(ServerSettings, environment);

  return {
    ...loadStorageConfig(environment),
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    paymentGatewayUrl: settings.PAYMENT_GATEWAY_URL,
    paymentGatewaySecret: settings.PAYMENT_GATEWAY_SECRET,
    pmsAllowedIps: settings.PMS_ALLOWED_IPS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    jobConcurrency: settings.JOB_CONCURRENCY,
    logLevel: settings.LOG_LEVEL,
    metricsHost: settings.METRICS_HOST,
    metricsPort: settings.METRICS_PORT,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
    apple: {
      issuer: settings.APPLE_ISSUER,
      clientId: settings.APPLE_CLIENT_ID,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY,
    },
    google: {
      issuer: settings.GOOGLE_ISSUER,
      iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
      androidClientId: settings.GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}
