import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import pg from "pg";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createDatabase, dropDatabase } from "../../dev/databases.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createLogger } from "../../src/logger.js";
import { createOffer, createPaidOrder } from "../factories/extras.js";
import { getResponseBody, signIn } from "../factories/users.js";
import {
  DATABASE_FIXTURE_DIRECTORY,
  FIXTURE_GUEST_EMAIL,
  FIXTURE_MANAGER_EMAIL,
} from "../fixtures/databaseFixture.js";
import { startServerWithFakeClock } from "../support/startServerWithFakeClock.js";

const EXPECTED_ITEMS_BY_PATH = {
  "/activities": { title: "Sunset hike" },
  "/alerts": { score: 2 },
  "/bookings": { surname: "Lopez", room: "Dorm 4" },
  "/campaigns": { title: "Rooftop barbecue tonight", recipientCount: 1 },
  "/deals": { title: "Welcome deal", discountPct: 10 },
  "/feedback": { overallScore: 2 },
  "/invites": { role: "staff" },
  "/managed-offers": { title: "Walking tour", priceMinor: 2000 },
  "/pms-sync-items": { eventType: "note.created" },
  "/reply-templates": { text: "We are on it" },
  "/reports": { reason: "spam" },
  "/staff-inbox/requests": { category: "maintenance" },
  "/staff-orders?serviceDate=2030-03-14": { number: 1001, status: "paid" },
  "/team-members": { displayName: "Marta Silva", role: "manager" },
  "/tips": { title: "Mercado del Puerto" },
};

async function restoreFixture(fileName, databaseUrl) {
  const dump = fs.readFileSync(
    path.join(DATABASE_FIXTURE_DIRECTORY, fileName),
    "utf8",
  );
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

describe.each(fs.readdirSync(DATABASE_FIXTURE_DIRECTORY))(
  "after migrating %s",
  (fileName) => {
    const databaseName = `topbunk_test_${randomUUID().slice(0, 8)}`;
    let server;
    let manager;
    let guest;

    beforeAll(async () => {
      const databaseUrl = await createDatabase(databaseName);
      await restoreFixture(fileName, databaseUrl);
      await migrateDatabase(databaseUrl, createLogger("error"));

      server = await startServerWithFakeClock({ databaseUrl });
      manager = await signIn(server, FIXTURE_MANAGER_EMAIL);
      const user = await signIn(server, FIXTURE_GUEST_EMAIL);
      const { stays } = await getResponseBody(user.get("/me"));
      guest = { ...user, stay: stays[0] };
    });
    afterAll(async () => {
      await server?.stop();
      await dropDatabase(databaseName);
    });

    async function listItems(listPath) {
      const { items } = await getResponseBody(
        manager.get(listPath, { hostelId: guest.stay.hostelId }),
      );
      return items;
    }

    test.each(Object.entries(EXPECTED_ITEMS_BY_PATH))(
      "%s lists its stored record",
      async (listPath, expectedItem) => {
        expect(await listItems(listPath)).toContainEqual(
          expect.objectContaining(expectedItem),
        );
      },
    );

    test("a thread has its message", async () => {
      const response = await guest.get(
        `/threads/${guest.stay.staffThreadId}/messages`,
      );

      expect(response.body.items).toMatchObject([
        { text: "Hello", sequence: 1 },
      ]);
    });

    test("a check-in's document number decrypts", async () => {
      const [{ id }] = await listItems("/checkins?status=confirmed");

      const response = await manager.get(`/checkins/${id}`);

      expect(response.body.docNumber).toBe("XDB482913");
    });

    test("a stored image decodes", async () => {
      const [{ id }] = await listItems("/staff-inbox/requests");

      const jpeg = await getResponseBody(guest.get(`/requests/${id}/photo`));

      expect(await sharp(jpeg).metadata()).toMatchObject({
        width: 120,
        height: 80,
      });
    });

    test("a waiting job runs", async () => {
      await server.db.execute(
        "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
      );

      await server.runJobs();

      expect(server.smtp.emails.map(({ subject }) => subject)).toContain(
        "Your receipt from Seaside Hostel",
      );
    });

    test("a new order takes the next number", async () => {
      const offer = await createOffer({ id: guest.stay.hostelId, manager });

      const order = await createPaidOrder(server, { guest, offer });

      expect(order).toMatchObject({ number: 1002, status: "paid" });
    });
  },
);
