import {
  createOffer,
  createPaidOrder,
} from "../../server/test/factories/extras.js";
import {
  createGuest,
  setBookingStatus,
} from "../../server/test/factories/stays.js";
import { pressRow } from "../support/manageSteps.js";
import {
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

test("staff orders", async ({ demo, openApp, capture, t }) => {
  await setBookingStatus(
    demo.hostel,
    demo.guests.yuna.stay.bookingId,
    "cancelled",
  );
  const page = await openApp(demo.hostel.manager);
  await openTab(page, t("manage.title"));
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

test("the states of an order", async ({
  server,
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  await createPaidOrder(server, {
    guest: await createGuest(hostel, { displayName: LONG_NAME }),
    offer: await createOffer(hostel, {
      title: "Full-day catamaran trip with lunch and snorkelling",
    }),
    serviceDate: "2030-03-17",
  });
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await captureLoadStates(page, "staff-orders", {
    url: "**/staff-orders?*",
    open: () => pressRow(page, t("staffOrder.listTitle")),
  });
  await capture(page, "staff-orders-empty");
  await pressButton(page, t("staffOrder.pickOtherDay"));
  await capture(page, "staff-orders-calendar");
  await pressSheetButton(page, t("common.close"));
  await selectOption(page, t("staffOrder.orderCount", { count: 1 }));
  await getText(page, LONG_NAME).waitFor();
  await capture(page, "staff-orders-long-name");

  await captureLoadStates(page, "staff-order", {
    url: "**/staff-orders/*",
    open: () => getText(page, LONG_NAME).click(),
  });
  await pressButton(page, t("staffOrder.markFulfilled"));
  await getButton(page, t("staffOrder.markUnfulfilled")).waitFor();
  await capture(page, "staff-order-fulfilled");
  await pressButton(page, /20[.,]00/);
  await pressSheetButton(page, /20[.,]00/);
  await getText(page, t("order.stages.refunded")).waitFor();
  await capture(page, "staff-order-refunded");

  await pressButton(page, t("staffOrder.openGuest"));
  await captureLoadStates(page, "staff-grant-deal", {
    url: "**/grantable-deals*",
    open: () => pressButton(page, t("guestTimeline.actions.grantDeal")),
  });
  await capture(page, "staff-grant-deal-empty");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("common.back"));
  await pressButton(page, t("common.back"));
  await setOffline(page, true);
  await capture(page, "staff-orders-offline");
});
