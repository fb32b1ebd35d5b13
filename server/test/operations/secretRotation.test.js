import { eq } from "drizzle-orm";
import { afterEach, beforeEach, expect, test } from "vitest";
import { checkIns } from "../../src/db/schema/checkIns.js";
import { createKeyring } from "../../src/keyring.js";
import { ENCRYPTED_COLUMNS } from "../../src/modules/encryption/encryptedColumns.js";
import { reencryptStoredValues } from "../../src/modules/encryption/encryption.service.js";
import { createConfirmedCheckIn } from "../factories/checkIns.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import {
  buildTrustedClaims,
  signInWithProvider,
} from "../factories/platformSignIn.js";
import { createGuest } from "../factories/stays.js";
import { sendDuringWrite } from "../support/concurrentWrite.js";
import { runProductionScript } from "../support/productionProcess.js";
import { startTestServer } from "../support/startTestServer.js";
import { listTablesContaining } from "../support/tableScan.js";

const NEW_SECRET = "the-new-secret-of-at-least-32-characters";
const newKeyring = createKeyring(NEW_SECRET);

let server;
let checkIn;

beforeEach(async () => {
  server = await startTestServer();
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await connectFakePms(hostel);
  await signInWithProvider(server, {
    provider: "apple",
    claims: buildTrustedClaims(guest.email),
  });
  checkIn = await createConfirmedCheckIn(hostel, guest, {
    docNumber: "XDB482913",
  });
});

afterEach(() => server.stop());

function runReencryption() {
  return runProductionScript("src/cli/reencrypt.js", {
    environment: {
      DATABASE_URL: server.databaseUrl,
      APP_SECRET: NEW_SECRET,
      FALLBACK_APP_SECRET: server.context.config.appSecret,
    },
  });
}

/** Throws when any stored value needs the old secret. */
const scanTablesWithNewSecret = (text) =>
  listTablesContaining(
    { db: server.db, context: { keyring: newKeyring } },
    text,
  );

test("after re-encryption the new secret alone decrypts every value", async () => {
  await runReencryption();

  expect(await scanTablesWithNewSecret("XDB482913")).toEqual([
    "check_ins",
    "pms_sync_items",
  ]);
});

test("re-encryption keeps a value that is replaced after it was read", async () => {
  const keyring = createKeyring(NEW_SECRET, server.context.config.appSecret);

  await sendDuringWrite(server, {
    write: (tx) =>
      tx
        .update(checkIns)
        .set({ encryptedBirthDate: newKeyring.encrypt("1988-02-01") })
        .where(eq(checkIns.id, checkIn.id)),
    // Like a supertest request, this starts when it is awaited.
    request: {
      then: (resolve) =>
        resolve(reencryptStoredValues({ db: server.db, keyring })),
    },
  });

  expect(await scanTablesWithNewSecret("1988-02-01")).toEqual(["check_ins"]);
});

test("start-up stops when APP_SECRET does not decrypt the stored values", async () => {
  const startUp = runProductionScript("src/main.js", {
    environment: {
      DATABASE_URL: server.databaseUrl,
      APP_SECRET: NEW_SECRET,
      PUBLIC_URL: server.url,
      SMTP_URL: server.smtp.url,
      MAIL_FROM: "hello@example.com",
      PORT: "0",
    },
  });

  await expect(startUp).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      "Neither APP_SECRET nor FALLBACK_APP_SECRET",
    ),
  });
});

test("ENCRYPTED_COLUMNS lists every encrypted column of the schema", async () => {
  const { rowCount } = await server.db.execute(
    "select from information_schema.columns where table_schema = 'public' and column_name like 'encrypted%'",
  );

  expect(ENCRYPTED_COLUMNS).toHaveLength(rowCount);
});
