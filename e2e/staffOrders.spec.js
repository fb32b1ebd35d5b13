import {
  createDeal,
  createOffer,
  createPaidOrder,
} from "../server/test/factories/extras.js";
import { createStaff } from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "./support/phone.js";

async function createGuestWithOrder({ server, hostel }) {
  const guest = await createGuest(hostel);
  await createPaidOrder(server, { guest, offer: await createOffer(hostel) });
  return guest;
}

async function openManageSection(page, name) {
  await openTab(page, "Manage");
  await pressButton(page, name);
}

test("reception sees who is coming and marks the order done", async ({
  server,
  hostel,
  openApp,
}) => {
  await createGuestWithOrder({ server, hostel });
  const page = await openApp(await createStaff(hostel));
  await openManageSection(page, /^Orders/);
  const checkbox = page.getByRole("checkbox", { name: "Done: Ana Lopez" });

  await checkbox.click();

  await expect(checkbox).toBeChecked();
});

test("a manager refunds an order", async ({ server, hostel, openApp }) => {
  await createGuestWithOrder({ server, hostel });
  const page = await openApp(hostel.manager);
  await openManageSection(page, /^Orders/);
  await pressButton(page, /Ana Lopez/);

  await pressButton(page, "Refund $20.00");
  await pressSheetButton(page, "Refund $20.00");

  await expect(getText(page, "Refunded")).toBeVisible();
});

test("a private deal that staff send appears on the guest's Home", async ({
  server,
  hostel,
  openApp,
}) => {
  await createDeal(hostel, { title: "Sorry about that", isPrivate: true });
  const guestPage = await openApp(
    await createGuestWithOrder({ server, hostel }),
  );
  const page = await openApp(await createStaff(hostel));
  await openManageSection(page, /^Orders/);
  await pressButton(page, /Ana Lopez/);
  await pressButton(page, "View guest");

  await pressButton(page, "Send a deal");
  await selectOption(page, "Sorry about that");
  await pressSheetButton(page, "Send deal");

  await expect(getButton(guestPage, /Sorry about that/)).toBeVisible();
});

test("a deleted offer leaves a guest's open list", async ({
  hostel,
  openApp,
}) => {
  await createOffer(hostel);
  const guestPage = await openApp(await createGuest(hostel));
  await openTab(guestPage, "Extras");
  await getButton(guestPage, /Walking tour/).waitFor();
  const page = await openApp(hostel.manager);
  await openManageSection(page, /^Content/);
  await pressButton(page, /^Offers/);
  await pressButton(page, /Walking tour/);

  await pressButton(page, "Delete offer");
  await pressSheetButton(page, "Delete");

  await expect(getText(guestPage, "No extras yet")).toBeVisible();
});

test("renaming an offer keeps the price that a colleague set meanwhile", async ({
  hostel,
  openApp,
}) => {
  const offer = await createOffer(hostel, { title: "Pub crawl" });
  const page = await openApp(hostel.manager);
  await openManageSection(page, /^Content/);
  await pressButton(page, /^Offers/);
  await pressButton(page, /^Pub crawl/);
  await fillField(page, "Title", "Bar tour");
  await hostel.manager.patch(`/offers/${offer.id}`, { priceMinor: 3500 });

  await pressButton(page, "Save");

  await expect(getButton(page, /^Bar tour/)).toContainText("$35");
});
