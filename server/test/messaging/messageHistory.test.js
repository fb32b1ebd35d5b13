import { eq, sql } from "drizzle-orm";
import { expect } from "vitest";
import { threads } from "../../src/db/schema/threads.js";
import { runTransaction } from "../../src/db/transaction.js";
import { findCaller } from "../../src/modules/access/access.service.js";
import { listMessages } from "../../src/modules/threads/messageHistory.service.js";
import {
  createCommunityGuest,
  createMessage,
  createMessages,
  getMessagePage,
  listMessageTexts,
} from "../factories/messages.js";
import { server } from "../support/testServer.js";
import { test } from "./chatFixtures.js";

test("pages through history newest first", async ({ hostel, ana }) => {
  await createMessages(ana, hostel.id, ["one", "two", "three"]);

  const firstPage = await getMessagePage(ana, hostel.id, { limit: 2 });
  const lastPage = await getMessagePage(ana, hostel.id, {
    limit: 2,
    cursor: firstPage.nextCursor,
  });

  expect(firstPage.items).toMatchObject([{ text: "three" }, { text: "two" }]);
  expect(lastPage).toMatchObject({
    items: [{ text: "one" }],
    nextCursor: null,
  });
});

test.for([{ cursor: "x" }, { afterSequence: -1 }, { afterSequence: 1e12 }])(
  "rejects the query %o",
  async (query, { hostel, ana }) => {
    const response = await ana.get(`/threads/${hostel.id}/messages`, query);

    expect(response.status).toBe(422);
  },
);

test("hostel history starts 7 days before the guest joined", async ({
  hostel,
  mia,
}) => {
  await server.setTime("2030-03-07T14:59:00Z");
  await createMessage(mia, hostel.id, "too old");
  await server.setTime("2030-03-07T15:00:00Z");
  await createMessage(mia, hostel.id, "in range");
  await server.setTime("2030-03-14T15:00:00Z");

  const guest = await createCommunityGuest(hostel);

  expect(await listMessageTexts(guest, hostel.id)).toEqual(["in range"]);
  expect(
    await listMessageTexts(guest, hostel.id, { afterSequence: 0 }),
  ).toEqual(["in range"]);
});

/** Inserts messages from the year before the test clock's date. */
async function insertLongHistory(threadId, messageCount) {
  await server.db.execute(sql`
    insert into messages (thread_id, sequence, change_sequence, is_from_staff, text, created_at)
    select ${threadId}, number, number, false, 'Hello', timestamptz '2029-01-01' + number * interval '1 minute'
    from generate_series(1, ${messageCount}::int) as number
  `);
  await server.db
    .update(threads)
    .set({ latestSequence: messageCount })
    .where(eq(threads.id, threadId));
  await server.db.execute(sql`analyze messages`);
}

/** Returns how many rows of the messages table PostgreSQL reads for the thread's first page. */
async function countRowsRead(user, threadId) {
  const caller = await findCaller(server.context, user.token);

  return runTransaction(server.db, async (tx) => {
    async function getReadTotal() {
      const { rows } = await tx.execute(
        sql`select (seq_tup_read + idx_tup_fetch)::int as total from pg_stat_xact_user_tables where relname = 'messages'`,
      );
      return rows[0].total;
    }

    const initialTotal = await getReadTotal();
    await listMessages(
      { ...server.context, db: tx },
      { caller, threadId, limit: 50 },
    );
    return (await getReadTotal()) - initialTotal;
  });
}

test(
  "opening a thread of 100,000 messages reads about one page of rows",
  { timeout: 120_000 },
  async ({ hostel, ana, mia }) => {
    await insertLongHistory(hostel.id, 100_000);
    await createMessage(mia, hostel.id);

    const staffRowCount = await countRowsRead(mia, hostel.id);
    // The guest's window holds one message, so their page never fills.
    const guestRowCount = await countRowsRead(ana, hostel.id);

    expect(staffRowCount).toBeGreaterThan(50);
    expect(staffRowCount).toBeLessThan(70);
    expect(guestRowCount).toBeLessThan(20);
  },
);
