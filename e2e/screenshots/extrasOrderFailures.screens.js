import {
  createOffer,
  createPaidOrder,
  createPendingOrder,
  startPayment,
} from "../../server/test/factories/extras.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { pressRow } from "../support/manageSteps.js";
import {
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  restartWithoutCache,
} from "../support/phone.js";
import { test } from "./fixtures.js";

async function openListedOrder(page, t) {
  await openTab(page, t("extras.title"));
  await pressButton(page, t("orderList.title"));
  await pressButton(page, /Walking tour/);
}

test("a failed cancellation, then a replaced order", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel);
  await createPendingOrder(guest, offer);
  const page = await openApp(guest);
  await page.route("**/orders/*/cancel", (route) =>
    route.fulfill({ status: 500, json: { code: "INTERNAL_ERROR" } }),
  );

  await pressRow(page, t("payment.resume"));
  await pressButton(page, t("payment.cancel"));
  await pressSheetButton(page, t("payment.cancel"));
  await page.getByRole("dialog").getByRole("alert").waitFor();
  await capture(page, "extras-pay-cancel-error");
  await pressSheetButton(page, t("payment.keep"));

  await createPendingOrder(guest, offer, { quantity: 2 });
  await getText(page, t("receipt.replaced.title")).waitFor();
  await capture(page, "extras-receipt-replaced");
});

test("an expired order", async ({ server, hostel, openApp, capture, t }) => {
  const guest = await createGuest(hostel);
  await createPendingOrder(guest, await createOffer(hostel));
  await server.advanceTime({ days: 1 });
  await server.runCronJobs();

  const page = await openApp(guest);
  await openListedOrder(page, t);
  await getText(page, t("receipt.expired.title")).waitFor();
  await capture(page, "extras-receipt-expired");
});

test("an order that sold out before its payment", async ({
  server,
  hostel,
  openApp,
  capture,
  t,
}) => {
  server.paymentGateway.sendsEvents = false;
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel, { dailyCapacity: 1 });
  const order = await createPendingOrder(guest, offer);
  const payment = await startPayment(server, guest, order);
  await server.advanceTime({ hours: 1 });
  await createPaidOrder(server, { guest: await createGuest(hostel), offer });
  await server.paymentGateway.sendEvent("payment.succeeded", payment);

  const page = await openApp(guest);
  await openListedOrder(page, t);
  await getText(page, t("receipt.unavailable.title")).waitFor();
  await capture(page, "extras-receipt-unavailable");
});

test("an order that can no longer be paid", async ({
  server,
  hostel,
  openApp,
  capture,
  t,
}) => {
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel, { dailyCapacity: 3 });
  await createPaidOrder(server, { guest, offer });
  await createPendingOrder(guest, offer, { quantity: 2 });
  await server.advanceTime({ hours: 1 });
  await createPaidOrder(server, { guest: await createGuest(hostel), offer });

  const page = await openApp(guest);
  await pressRow(page, t("payment.resume"));
  await pressButton(
    page,
    new RegExp(`^${t("payment.pay", { amount: ".*" })}$`),
  );
  await getText(page, t("errors.CAPACITY_EXCEEDED")).waitFor();
  await capture(page, "extras-pay-sold-out");
  await pressButton(page, t("payment.reorder"));
  await getText(
    page,
    t("offer.alreadyBooked", { quantity: 1 }),
  ).scrollIntoViewIfNeeded();
  await capture(page, "extras-offer-already-booked");
});

test("load states of an order", async ({
  server,
  hostel,
  openApp,
  captureLoadStates,
  t,
}) => {
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel);
  const order = await createPaidOrder(server, { guest, offer });
  const page = await openApp(guest);
  await openTab(page, t("extras.title"));

  // Only a notification opens an order that the cached list does not hold.
  await page.evaluate(
    (notification) =>
      sessionStorage.setItem(
        "initialNotification",
        JSON.stringify(notification),
      ),
    {
      hostelId: hostel.id,
      target: { type: "order", id: order.id },
      readAt: order.paidAt,
    },
  );
  await captureLoadStates(page, "extras-order", {
    url: /\/orders\b/,
    async open() {
      await restartWithoutCache(page);
      await getText(page, t("order.title")).waitFor();
    },
  });
  await getText(page, t("receipt.paid.title")).waitFor();
});
