import {
  createOffer,
  createPaidOrder,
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
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";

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
  await pressSheetButton(page, t("payment.cancel"));
  await getText(page, t("receipt.cancelled.title")).waitFor();
  await capture(page, "extras-cancelled");
  await pressButton(page, t("common.done"));
  await setOffline(page, true);
  await selectOption(page, t("extras.filters.upgrade"));
  await pressButton(page, /Private room/);
  await capture(page, "extras-offer-offline");
});

test("a hostel without extras", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("extras.title"));
  await getText(page, t("extras.emptyTitle")).waitFor();
  await capture(page, "extras-empty");
  await pressButton(page, t("orderList.title"));
  await capture(page, "extras-orders-empty");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("dealList.title"));
  await capture(page, "extras-deals-empty");
});

test("a sold-out offer with long names", async ({
  server,
  hostel,
  openApp,
  capture,
  t,
}) => {
  const offer = await createOffer(hostel, {
    title:
      "Full-day catamaran trip to Isla de Flores with lunch and snorkelling",
    priceMinor: 124_950,
    dailyCapacity: 1,
    kind: "late_checkout",
  });
  const guest = await createGuest(hostel, { displayName: LONG_NAME });
  await createPaidOrder(server, {
    guest,
    offer,
    serviceDate: guest.stay.booking.departure,
  });

  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("extras.title"));
  await capture(page, "extras-list-sold-out");
  await page.route(
    "**/order-quote?*",
    async (route) => {
      await capture(page, "extras-offer-loading", { isLoading: true });
      await route.continue();
    },
    { times: 1 },
  );
  await pressButton(page, /catamaran/);
  await getText(page, t("offer.soldOutMessage")).waitFor();
  await capture(page, "extras-offer-sold-out");

  const staffPage = await openApp(hostel.manager);
  await openTab(staffPage, t("manage.title"));
  await pressRow(staffPage, t("staffOrder.listTitle"));
  await getText(staffPage, t("staffOrder.emptyTitle")).waitFor();
  await capture(staffPage, "staff-orders-empty");
  await selectOption(staffPage, t("staffOrder.orderCount", { count: 1 }));
  await getText(staffPage, LONG_NAME).waitFor();
  await capture(staffPage, "staff-orders-long-name");
});

test("staff orders", async ({ demo, openApp, capture, t }) => {
  await setBookingStatus(
    demo.hostel,
    demo.guests.yuna.stay.bookingId,
    "cancelled",
  );
  const page = await openApp(demo.hostel.manager);
  await page.getByRole("tab").last().click();
  await pressRow(page, t("staffOrder.listTitle"));
  await capture(page, "staff-orders");
  await pressButton(page, /Yuna Seo/);
  await capture(page, "staff-order");
  await pressButton(page, /15[.,]00/);
  await capture(page, "staff-order-refund");
  await pressSheetButton(page, t("payment.keep"));
  await pressButton(page, t("common.back"));
  await getButton(page, /Jonas Keller/)
    .first()
    .click();
  await pressButton(page, t("staffOrder.openGuest"));
  await pressButton(page, t("guestTimeline.actions.grantDeal"));
  await selectOption(page, "Breakfast on us");
  await capture(page, "staff-grant-deal");
});

test("content", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await page.getByRole("tab").last().click();
  await pressRow(page, t("content.title"));
  await capture(page, "content-hub");
  await pressRow(page, t("content.offers.title"));
  await capture(page, "content-offers");
  await pressButton(page, /Morning kayak trip/);
  await capture(page, "content-offer-editor");
  await pressButton(page, t("content.preview"));
  await capture(page, "content-offer-preview");
  await pressButton(page, t("offerEditor.closePreview"));
  await getButton(page, t("offerEditor.delete")).scrollIntoViewIfNeeded();
  await capture(page, "content-offer-editor-end");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("common.back"));
  await pressRow(page, t("content.deals.title"));
  await capture(page, "content-deals");
  await pressButton(page, /Welcome deal/);
  await capture(page, "content-deal-editor");
  await fillField(page, t("dealEditor.discount"), "100");
  await pressButton(page, t("common.save"));
  await getText(page, t("errors.DEAL_LIMIT_REQUIRED")).waitFor();
  await capture(page, "content-deal-editor-errors");
});
