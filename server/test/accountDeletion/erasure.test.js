import { expect, test } from "vitest";
import {
  createOffer,
  createPaidOrder,
  createPendingOrder,
  startPayment,
} from "../factories/extras.js";
import { createFeedback } from "../factories/feedback.js";
import { connectFakePms, createHostel } from "../factories/hostels.js";
import { createGuest } from "../factories/stays.js";
import { getResponseBody } from "../factories/users.js";
import { listTablesContaining } from "../support/tableScan.js";
import { server } from "../support/testServer.js";
import {
  createGuestWithAllData,
  createManagerWithAllData,
  GUEST_DATA,
  STAFF_DATA,
} from "./personalData.js";

// The first bytes of a JPEG in PostgreSQL's hex format.
const JPEG_SIGNATURE = "\\xffd8ff";

const deleteAccount = (user) => getResponseBody(user.delete("/me"));

/** Maps the name of each of `values` that is stored to the tables that hold it. */
async function findStoredValues(values) {
  const tablesByName = {};
  for (const [name, value] of Object.entries(values)) {
    const tableNames = await listTablesContaining(server, value);
    if (tableNames.length > 0) {
      tablesByName[name] = tableNames;
    }
  }
  return tablesByName;
}

async function getCurrentFigures(hostel) {
  const insights = await getResponseBody(
    hostel.manager.get("/insights", { hostelId: hostel.id }),
  );
  return insights.current;
}

test("no table holds a deleted guest's email, document number, messages or photos", async () => {
  const guest = await createGuestWithAllData(await createHostel(server));
  const values = { ...GUEST_DATA, userId: guest.id, photo: JPEG_SIGNATURE };
  expect(Object.keys(await findStoredValues(values))).toEqual(
    Object.keys(values),
  );

  await deleteAccount(guest);

  expect(await findStoredValues(values)).toEqual({});
});

test("no table holds a deleted manager's email, name or messages", async () => {
  const manager = await createManagerWithAllData(await createHostel(server));
  const values = { ...STAFF_DATA, userId: manager.id };
  expect(Object.keys(await findStoredValues(values))).toEqual(
    Object.keys(values),
  );

  await deleteAccount(manager);

  expect(await findStoredValues(values)).toEqual({});
});

test("the jobs that a deleted guest left queued send them no email", async () => {
  const guest = await createGuestWithAllData(await createHostel(server));
  await deleteAccount(guest);
  const emailsBeforeJobs = server.smtp.listEmailsTo(guest.email);

  await server.runCronJobs();

  expect(server.smtp.listEmailsTo(guest.email)).toEqual(emailsBeforeJobs);
});

test("revenue is unchanged", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel, { priceMinor: 2000 });
  await createPaidOrder(server, { guest, offer, quantity: 2 });

  await deleteAccount(guest);

  expect(await getCurrentFigures(hostel)).toMatchObject({
    revenueMinor: 4000,
    orderCount: 1,
  });
});

test("feedback scores are unchanged", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  await createFeedback(guest, { overallScore: 4 });

  await deleteAccount(guest);

  expect(await getCurrentFigures(hostel)).toMatchObject({
    averageScore: 4,
    responseCount: 1,
  });
});

test("a paid order still reaches the PMS", async () => {
  const hostel = await createHostel(server);
  const pms = await connectFakePms(hostel);
  const guest = await createGuest(hostel);
  await createPaidOrder(server, {
    guest,
    offer: await createOffer(hostel, { priceMinor: 2000 }),
  });

  await deleteAccount(guest);
  await server.runJobs();

  expect(pms.events).toMatchObject([
    { type: "order.paid", data: { amountMinor: 2000 } },
  ]);
});

test("a payment confirmed after the deletion is refunded", async () => {
  const hostel = await createHostel(server);
  const guest = await createGuest(hostel);
  const order = await createPendingOrder(guest, await createOffer(hostel));
  const payment = await startPayment(server, guest, order);
  await deleteAccount(guest);

  await server.paymentGateway.sendEvent("payment.succeeded", payment);
  await server.runJobs();

  expect(server.paymentGateway.refunds).toMatchObject([
    { paymentId: payment.paymentId },
  ]);
});
