import {
  createOffer,
  createPaidOrder,
  createPendingOrder,
} from "../../server/test/factories/extras.js";
import {
  createGuest,
  setBookingStatus,
} from "../../server/test/factories/stays.js";
import { openOffer, submitCheckoutPage } from "../support/extrasSteps.js";
import { pressRow } from "../support/manageSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  restartWithoutCache,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

const LONG_OFFER_TITLE =
  "Full-day catamaran trip to Isla de Flores with lunch and snorkelling";

test("buying an extra", async ({ server, demo, openApp, capture, t }) => {
  const gateway = server.paymentGateway;
  const increaseQuantity = t("common.increase", { label: t("offer.quantity") });
  const page = await openApp(demo.guests.jonas);
  await getButton(page, /Welcome deal/).scrollIntoViewIfNeeded();
  await capture(page, "extras-home");
  await openTab(page, t("extras.title"));
  await capture(page, "extras-list");
  await pressButton(page, /Sunset harbour sail/);
  await pressButton(page, increaseQuantity);
  await getText(page, /81[.,]00/).waitFor();
  await capture(page, "extras-offer-over-capacity");
  await pressButton(page, t("common.back"));

  await openOffer(page, "Old town walking tour");
  await pressButton(page, increaseQuantity);
  await getText(page, /36[.,]00/).waitFor();
  await capture(page, "extras-offer");
  await pressButton(page, t("common.continue"));
  await getButton(page, /WELCOME10/).waitFor();
  await capture(page, "extras-pay");
  await pressButton(page, /WELCOME10/);
  await fillField(page, t("dealPicker.code"), "SUMMER");
  await pressButton(page, t("dealPicker.apply"));
  await getText(page, t("errors.DEAL_NOT_FOUND")).waitFor();
  await capture(page, "extras-deal-picker");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, /36[.,]00/);
  await page.frameLocator("iframe").getByRole("heading").waitFor();
  await capture(page, "extras-payment-sheet");
  await submitCheckoutPage(page, "Declined");
  await getText(page, t("payment.declinedMessage")).waitFor();
  await capture(page, "extras-pay-declined");

  gateway.sendsEvents = false;
  await pressButton(page, /36[.,]00/);
  await submitCheckoutPage(page, "Approved");
  await getText(page, t("payment.confirmingMessage")).waitFor();
  await capture(page, "extras-confirming", { isLoading: true });
  await page.clock.setSystemTime(server.clock.now().getTime() + 30_000);
  await getButton(page, t("payment.payAgain")).waitFor();
  await capture(page, "extras-confirming-slow", { isLoading: true });
  await gateway.sendEvent("payment.succeeded", gateway.payments.at(-1));
  await getButton(page, t("receipt.invite")).waitFor();
  await capture(page, "extras-receipt");
  await pressButton(page, t("common.done"));
  await pressButton(page, t("orderList.title"));
  await capture(page, "extras-orders");
  await pressButton(page, t("common.back"));
  await setBookingStatus(
    demo.hostel,
    demo.guests.jonas.stay.bookingId,
    "checked_out",
  );
  await pressButton(page, t("dealList.title"));
  await getText(page, "RETURN15").waitFor();
  await capture(page, "extras-deals");
  await pressButton(page, t("common.back"));

  await selectOption(page, t("extras.filters.late_checkout"));
  await pressButton(page, /Sleep in/);
  await pressButton(page, t("common.continue"));
  await pressButton(page, t("payment.cancel"));
  await capture(page, "extras-pay-cancel");
  await pressSheetButton(page, t("payment.cancel"));
  await getText(page, t("receipt.cancelled.title")).waitFor();
  await capture(page, "extras-cancelled");
  await pressButton(page, t("common.done"));
  await setOffline(page, true);
  await selectOption(page, t("extras.filters.upgrade"));
  await pressButton(page, /Private room/);
  await capture(page, "extras-offer-offline");
});

test("a hostel without extras", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("extras.title"));
  const screens = [
    { name: "extras", url: "**/offers?*" },
    {
      name: "extras-orders",
      url: /\/orders(\?|$)/,
      title: t("orderList.title"),
    },
    { name: "extras-deals", url: "**/stay-deals*", title: t("dealList.title") },
  ];

  for (const { name, url, title } of screens) {
    await captureLoadStates(page, name, {
      url,
      async open() {
        await restartWithoutCache(page);
        await openTab(page, t("extras.title"));
        if (title) {
          await pressButton(page, title);
        }
      },
    });
    await capture(page, `${name}-empty`);
  }
});

test("an offer that cannot be booked", async ({
  server,
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const offer = await createOffer(hostel, {
    title: LONG_OFFER_TITLE,
    priceMinor: 124_950,
    dailyCapacity: 1,
    kind: "late_checkout",
  });
  const guest = await createGuest(hostel);
  await createPaidOrder(server, {
    guest,
    offer,
    serviceDate: guest.stay.booking.departure,
  });

  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("extras.title"));
  await capture(page, "extras-list-sold-out");
  await captureLoadStates(page, "extras-offer", {
    url: "**/order-quote?*",
    open: () => pressButton(page, /catamaran/),
  });
  await getText(page, t("offer.soldOutMessage")).waitFor();
  await capture(page, "extras-offer-sold-out");
  await hostel.manager.delete(`/offers/${offer.id}`);
  await getText(page, t("offer.notFoundTitle")).waitFor();
  await capture(page, "extras-offer-deleted");
});

test("orders in each stage", async ({
  server,
  hostel,
  openApp,
  capture,
  t,
}) => {
  const gateway = server.paymentGateway;
  gateway.sendsEvents = false;
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel, {
    title: LONG_OFFER_TITLE,
    priceMinor: 124_950,
  });
  const order = await createPaidOrder(server, { guest, offer });
  await createPendingOrder(
    guest,
    await createOffer(hostel, { kind: "upgrade", title: "Private room" }),
  );
  await hostel.manager.put(`/orders/${order.id}/fulfillment`, {
    isFulfilled: true,
  });

  const page = await openApp(guest);
  await pressRow(page, t("payment.resume"));
  gateway.isDown = true;
  await pressButton(page, /20[.,]00/);
  await getText(page, t("errors.PAYMENT_GATEWAY_UNAVAILABLE")).waitFor();
  await capture(page, "extras-pay-gateway-down");
  gateway.isDown = false;
  await pressButton(page, t("common.back"));

  await openTab(page, t("extras.title"));
  await pressButton(page, t("orderList.title"));
  await pressButton(page, /catamaran/);
  await capture(page, "extras-receipt-fulfilled");
  await hostel.manager.post(`/orders/${order.id}/refund`);
  await getText(page, t("receipt.refunding.title")).waitFor();
  await capture(page, "extras-receipt-refunding");
  await gateway.sendEvent("payment.refunded", order.payment);
  await getText(page, t("receipt.refunded.message")).waitFor();
  await capture(page, "extras-receipt-refunded");
  await pressButton(page, t("common.done"));
  await capture(page, "extras-orders-stages");
});
