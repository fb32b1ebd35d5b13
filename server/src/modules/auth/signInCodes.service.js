import { randomInt } from "node:crypto";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import { addDuration } from "../../calendar.js";
import { signInCodes } from "../../db/schema/users.js";
import { sendEmail } from "../../email/sendEmail.js";
import { FieldError } from "../../http/errors.js";
import { getTranslator } from "../../i18n.js";

const CODE_VALIDITY_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODES_PER_EMAIL = {
  name: "codesPerEmail",
  maxCount: 10,
  windowSeconds: 3600,
};
// maxCount is high, because all guests on a hostel's Wi-Fi share one IP address.
const CODES_PER_IP = {
  name: "codesPerIp",
  maxCount: 2000,
  windowSeconds: 3600,
};
const WRONG_CODES_PER_EMAIL = {
  name: "wrongCodesPerEmail",
  maxCount: 20,
  windowSeconds: 86_400,
  errorCode: "SIGN_IN_LOCKED",
};

function sendCodeEmail(context, { email, locale, messageKey, code }) {
  const t = getTranslator(locale);
  return sendEmail(context, {
    to: email,
    locale,
    subject: t(`${messageKey}.subject`, { code }),
    intro: t(`${messageKey}.intro`, { minutes: CODE_VALIDITY_MINUTES }),
    highlight: code,
    outro: t(`${messageKey}.outro`),
  });
}

/** Emails a new code, which voids the previous one. `messageKey` is the locale key of the email's text. */
export async function sendSignInCode(
  context,
  { email, locale, ipAddress, messageKey = "auth.codeEmail" },
) {
  const { db, clock, keyring, rateLimiter } = context;
  // A request that one limit refuses must not count toward the other.
  await rateLimiter.assertBelowLimit(CODES_PER_IP, ipAddress);
  await rateLimiter.consume(CODES_PER_EMAIL, email);
  await rateLimiter.consume(CODES_PER_IP, ipAddress);

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const row = {
    emailHash: keyring.hash(email),
    codeHash: keyring.hash(`${email}:${code}`),
    attemptCount: 0,
    expiresAt: addDuration(clock.now(), { minutes: CODE_VALIDITY_MINUTES }),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  try {
    await sendCodeEmail(context, { email, locale, messageKey, code });
  } catch (error) {
    // Retries during an SMTP outage must not lock the address for an hour.
    await rateLimiter.refund(CODES_PER_EMAIL, email);
    throw error;
  }
}

/** Deletes the code when it is correct, and throws otherwise. Call it outside a transaction. */
export async function consumeSignInCode(
  { db, clock, keyring, rateLimiter },
  { email, code },
) {
  const isForEmail = eq(signInCodes.emailHash, keyring.hash(email));

  // Both counters advance before the comparison, so parallel requests cannot exceed them.
  await rateLimiter.consume(WRONG_CODES_PER_EMAIL, email);
  const [attempt] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        isForEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning({ attemptCount: signInCodes.attemptCount });
  if (!attempt) {
    await rateLimiter.refund(WRONG_CODES_PER_EMAIL, email);
    throw new FieldError(
      "code",
      "CODE_EXPIRED",
      "email has no unexpired code with attempts remaining",
    );
  }

  const { rowCount } = await db
    .delete(signInCodes)
    .where(
      and(
        isForEmail,
        eq(signInCodes.codeHash, keyring.hash(`${email}:${code}`)),
      ),
    );
  if (rowCount === 0) {
    const remainingAttemptCount = MAX_ATTEMPTS_PER_CODE - attempt.attemptCount;
    throw new FieldError("code", "CODE_INCORRECT", "code does not match", {
      remainingAttemptCount,
    });
  }
  await rateLimiter.refund(WRONG_CODES_PER_EMAIL, email);
}

export async function deleteExpiredSignInCodes({ db, clock }) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
