import { count, eq } from "drizzle-orm";
import uniq from "lodash-es/uniq.js";
import uniqBy from "lodash-es/uniqBy.js";
import { afterAll, beforeAll, expect, test } from "vitest";
import { checkIns } from "../../src/db/schema/checkIns.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { orders, payments } from "../../src/db/schema/orders.js";
import { messages } from "../../src/db/schema/threads.js";
import { createDeployment } from "../operations/deployment.js";
import { startFaultScenario } from "./faultScenario.js";

const deployment = await createDeployment();
const { db, smtp, paymentGateway } = deployment;
let scenario;

beforeAll(async () => {
  scenario = await startFaultScenario(deployment);
  await scenario.run();
});
afterAll(async () => {
  scenario?.stop();
  await deployment.stop();
});

const listSorted = (rows, field = "id") => rows.map((row) => row[field]).sort();
const selectRows = (table, condition) =>
  db.select().from(table).where(condition);
const selectPaidOrders = () => selectRows(orders, eq(orders.status, "paid"));

/** Returns `field` of the events that the PMS keeps when it deduplicates by webhook-id. */
function listPmsRecords(eventType, field) {
  const events = uniqBy(scenario.pms.events, "webhookId").filter(
    ({ type }) => type === eventType,
  );
  return events.map(({ data }) => data[field]).sort();
}

test("the faults interrupted requests", () => {
  const { attemptCount, retryCount } = scenario.requestCounts;
  console.info(
    `${retryCount} of ${attemptCount} attempts failed and were repeated`,
  );

  expect(retryCount).toBeGreaterThan(20);
});

test("the database connections were terminated 5 times", () => {
  expect(scenario.terminatedConnectionCounts.filter(Boolean)).toHaveLength(5);
});

test("only the 20 killed processes exited", () => {
  const exitReasons = deployment.startedProcesses
    .map(({ child }) => child.signalCode ?? child.exitCode)
    .filter((reason) => reason !== null);

  expect(exitReasons).toEqual(Array(20).fill("SIGKILL"));
});

test.each(Object.entries({ orders, payments, messages, checkIns }))(
  "no acknowledged write to %s is lost or duplicated",
  async (name, table) => {
    expect(listSorted(await selectRows(table))).toEqual(
      listSorted(scenario.acknowledged[name]),
    );
  },
);

test("each of the 20 offers sold exactly its capacity of 5", async () => {
  const rows = await db
    .select({ paidCount: count() })
    .from(orders)
    .where(eq(orders.status, "paid"))
    .groupBy(orders.offerId);

  expect(rows).toEqual(Array(20).fill({ paidCount: 5 }));
});

test("every charge either paid for an order or was refunded", async () => {
  const paidRefs = listSorted(await selectPaidOrders(), "paymentRef");
  const listRefundedRefs = () =>
    uniq(listSorted(paymentGateway.refunds, "paymentRef"));

  await expect
    .poll(() => [...paidRefs, ...listRefundedRefs()].sort())
    .toEqual(uniq(listSorted(paymentGateway.payments, "paymentRef")));
});

test("every paid order reached the PMS under one webhook-id", async () => {
  await expect
    .poll(() => listPmsRecords("order.paid", "orderId"))
    .toEqual(listSorted(await selectPaidOrders()));
});

test("every confirmed check-in reached the PMS under one webhook-id", async () => {
  await expect
    .poll(() => listPmsRecords("checkin.confirmed", "checkInId"))
    .toEqual(listSorted(scenario.acknowledged.checkIns));
});

test("every paid order has a receipt email", async () => {
  const listReceiptNumbers = () =>
    uniq(
      smtp.emails.map(({ text }) => Number(text.match(/order (\d+)/)[1])),
    ).sort();

  await expect
    .poll(listReceiptNumbers)
    .toEqual(listSorted(await selectPaidOrders(), "number"));
});

test("every client has every message of its threads", async () => {
  const histories = scenario.clients.flatMap((client) => client.histories);

  for (const { threadId, messageIds } of histories) {
    const rows = await selectRows(messages, eq(messages.threadId, threadId));
    await expect.poll(() => [...messageIds].sort()).toEqual(listSorted(rows));
  }
});

test("every client has every push of its user", async () => {
  for (const { user, notificationIds } of scenario.clients) {
    const rows = await selectRows(
      notifications,
      eq(notifications.userId, user.id),
    );
    await expect
      .poll(() => [...notificationIds].sort())
      .toEqual(listSorted(rows));
  }
});
