import { z } from "zod";

export class ConfigError extends Error {}

const httpUrl = z.url({ protocol: /^https?$/ });
const baseUrl = httpUrl.transform((url) => url.replace(/\/$/, ""));
const port = z.coerce.number().int().min(0).max(65535);
const ipAddressList = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6()])));

const DatabaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL"),
});

const ServerSettings = DatabaseSettings.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  PUBLIC_URL: baseUrl,
  APP_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  PAYMENT_GATEWAY_URL: baseUrl.optional(),
  PAYMENT_GATEWAY_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]+={0,2}$/, "expected whsec_ followed by base64")
    .optional(),
  PMS_ALLOWED_IPS: ipAddressList.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(8),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
}).refine(
  (settings) =>
    Boolean(settings.PAYMENT_GATEWAY_URL) ===
    Boolean(settings.PAYMENT_GATEWAY_SECRET),
  {
    path: ["PAYMENT_GATEWAY_URL"],
    error: "must be set together with PAYMENT_GATEWAY_SECRET",
  },
);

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
    throw new ConfigError(lines.join("\n"));
  }
  return result.data;
}

export function loadDatabaseUrl(environment) {
  return parseSettings(DatabaseSettings, environment).DATABASE_URL;
}

/** Throws ConfigError with the name of each missing or invalid variable in `environment`. */
export function loadConfig(environment) {
  const settings = parseSettings(ServerSettings, environment);

  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    appSecret: settings.APP_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    paymentGatewayUrl: settings.PAYMENT_GATEWAY_URL,
    paymentGatewaySecret: settings.PAYMENT_GATEWAY_SECRET,
    pmsAllowedIps: settings.PMS_ALLOWED_IPS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    jobConcurrency: settings.JOB_CONCURRENCY,
    logLevel: settings.LOG_LEVEL,
  };
}
