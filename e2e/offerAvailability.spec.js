import {
  createDeal,
  createOffer,
  createPaidOrder,
  createPendingOrder,
} from "../server/test/factories/extras.js";
import { createGuest } from "../server/test/factories/stays.js";
import { openOffer } from "./support/extrasSteps.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getText, openTab, pressButton } from "./support/phone.js";

/** Opens the manager's list with one deal, which is limited to a deleted offer. */
async function openDealsAfterOfferDeletion({ hostel, openApp }) {
  const offer = await createOffer(hostel);
  await createDeal(hostel, { title: "Tour deal", offerId: offer.id });
  await hostel.manager.delete(`/offers/${offer.id}`);
  const page = await openApp(hostel.manager);
  await openTab(page, "Manage");
  await pressButton(page, /^Content/);
  await pressButton(page, /^Deals/);
  return page;
}

test("an order that sold out before its payment leads to the offer's other days", async ({
  server,
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel, { dailyCapacity: 1 });
  await createPendingOrder(guest, offer);
  await server.advanceTime({ minutes: 16 });
  await createPaidOrder(server, { guest: await createGuest(hostel), offer });
  const page = await openApp(guest);
  await pressButton(page, /Finish your order/);
  await pressButton(page, "Pay $20.00");

  await pressButton(page, "Cancel and choose again");

  await expect(
    page.getByRole("radio", { name: "Fri 15 Mar, 1 left" }),
  ).toBeChecked();
  expect((await guest.get("/orders")).body.items).toMatchObject([
    { status: "failed" },
  ]);
});

test("an offer says what the guest has already booked for the day", async ({
  server,
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const offer = await createOffer(hostel);
  await createPaidOrder(server, { guest, offer, quantity: 2 });
  const page = await openApp(guest);

  await openOffer(page, "Walking tour");

  await expect(
    getText(page, "You've already booked 2 for this day."),
  ).toBeVisible();
});

test("the list marks a deal whose offer was deleted", async ({
  hostel,
  openApp,
}) => {
  const page = await openDealsAfterOfferDeletion({ hostel, openApp });

  await expect(getButton(page, /Tour deal.*Offer unavailable/)).toBeVisible();
});

test("a deal's editor still names its deleted offer", async ({
  hostel,
  openApp,
}) => {
  const page = await openDealsAfterOfferDeletion({ hostel, openApp });

  await pressButton(page, /Tour deal/);

  await expect(
    page.getByLabel("Works on: Walking tour (deleted)"),
  ).toBeVisible();
});
