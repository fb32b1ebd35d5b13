import { randomBytes, randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { pmsConnections } from "../../db/schema/pms.js";
import { ConflictError, FieldError } from "../../http/errors.js";
import { getStaffRoom } from "../../realtime/rooms.js";
import { assertManagerAccess } from "../access/access.rules.js";
import { scheduleDueItems } from "./pmsQueue.service.js";

const TESTS_PER_HOSTEL = {
  name: "pmsTestsPerHostel",
  maxCount: 20,
  windowSeconds: 60,
};

export async function findPmsConnection({ db, keyring }, hostelId) {
  const [row] = await db
    .select()
    .from(pmsConnections)
    .where(eq(pmsConnections.hostelId, hostelId));
  return (
    row && {
      hostelId,
      url: row.url,
      secret: keyring.decrypt(row.encryptedSecret),
    }
  );
}

/** Sends `event` and records the result on the connection. */
export async function sendPmsEvent(
  { db, clock, pmsAdapter },
  { connection, eventId, event },
) {
  const { hostelId, url, secret } = connection;
  const { errorCode } = await pmsAdapter.sendEvent({
    url,
    secret,
    eventId,
    event,
  });

  await db
    .update(pmsConnections)
    .set({ lastAttemptAt: clock.now(), lastErrorCode: errorCode })
    .where(eq(pmsConnections.hostelId, hostelId));
  return { errorCode };
}

/** Stores the PMS address with a new secret, which only this call returns, and releases the waiting items. */
export async function connectPms(context, { caller, hostelId, url }) {
  const { db, keyring, pmsAdapter, realtime } = context;
  assertManagerAccess(caller, hostelId);
  if (!(await pmsAdapter.isUrlAllowed(url))) {
    throw new FieldError(
      "url",
      "PMS_URL_NOT_ALLOWED",
      "url must use HTTPS and a public address, or an address in PMS_ALLOWED_IPS",
    );
  }

  const secret = `whsec_${randomBytes(32).toString("base64")}`;
  const row = {
    hostelId,
    url,
    encryptedSecret: keyring.encrypt(secret),
    lastAttemptAt: null,
    lastErrorCode: null,
  };
  await db
    .insert(pmsConnections)
    .values(row)
    .onConflictDoUpdate({ target: pmsConnections.hostelId, set: row });

  await scheduleDueItems(context, { hostelId });
  realtime.invalidateTags(getStaffRoom(hostelId), ["pms", "hostels"]);
  return { secret };
}

export async function getPmsConnectionStatus(
  { db, config },
  { caller, hostelId },
) {
  assertManagerAccess(caller, hostelId);

  const [connection = null] = await db
    .select({
      url: pmsConnections.url,
      lastAttemptAt: pmsConnections.lastAttemptAt,
      lastErrorCode: pmsConnections.lastErrorCode,
    })
    .from(pmsConnections)
    .where(eq(pmsConnections.hostelId, hostelId));
  return {
    connection,
    webhookUrl: `${config.publicUrl}/webhooks/pms/${hostelId}`,
  };
}

export async function testPmsConnection(context, { caller, hostelId }) {
  assertManagerAccess(caller, hostelId);
  await context.rateLimiter.consume(TESTS_PER_HOSTEL, hostelId);

  const connection = await findPmsConnection(context, hostelId);
  if (!connection) {
    throw new ConflictError(
      "PMS_NOT_CONNECTED",
      `hostelId=${hostelId} has no PMS connection`,
    );
  }
  return sendPmsEvent(context, {
    connection,
    eventId: randomUUID(),
    event: {
      type: "connection.test",
      timestamp: context.clock.now(),
      data: { hostelId },
    },
  });
}

/** Discards the address and the secret. Pending items wait for the next connection. */
export async function disconnectPms({ db, realtime }, { caller, hostelId }) {
  assertManagerAccess(caller, hostelId);

  await db.delete(pmsConnections).where(eq(pmsConnections.hostelId, hostelId));
  realtime.invalidateTags(getStaffRoom(hostelId), ["pms", "hostels"]);
}
