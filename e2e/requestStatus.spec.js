import { createStaff } from "../server/test/factories/hostels.js";
import { createRequest } from "../server/test/factories/requests.js";
import { createGuest } from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import {
  getText,
  openTab,
  pressButton,
  selectOption,
} from "./support/phone.js";

test("the guest sees a request being claimed", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  await createRequest(guest);
  const guestPage = await openApp(guest);
  await openTab(guestPage, "Inbox");
  const staffPage = await openApp(await createStaff(hostel));
  await openTab(staffPage, "Inbox");

  await pressButton(staffPage, "Claim: Ana Lopez");

  await expect(getText(guestPage, "On it")).toBeVisible();
});

test("the guest sees a request being resolved", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  await createRequest(guest);
  const guestPage = await openApp(guest);
  await openTab(guestPage, "Inbox");
  const staffPage = await openApp(await createStaff(hostel));
  await openTab(staffPage, "Inbox");
  await pressButton(staffPage, /Reading light is broken/);

  await pressButton(staffPage, "Resolve");

  await expect(getText(guestPage, "Done")).toBeVisible();
});

test("staff reopen a request that they resolved", async ({
  hostel,
  openApp,
}) => {
  await createRequest(await createGuest(hostel));
  const page = await openApp(hostel.manager);
  await openTab(page, "Inbox");
  await pressButton(page, /Reading light is broken/);
  await pressButton(page, "Resolve");

  await pressButton(page, "Reopen");

  await expect(getText(page, "Yours")).toBeVisible();
});

test("the Dashboard's tile shows the open requests after another filter", async ({
  hostel,
  openApp,
}) => {
  await createRequest(await createGuest(hostel));
  const page = await openApp(hostel.manager);
  await openTab(page, "Inbox");
  await selectOption(page, "Resolved");
  await openTab(page, "Dashboard");

  await pressButton(page, "Open requests: 1");

  await expect(getText(page, "Reading light is broken")).toBeVisible();
});

test("after the stay, a resolved request does not invite a reply", async ({
  server,
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const { id } = await createRequest(guest);
  await hostel.manager.post(`/requests/${id}/resolve`);
  await server.setTime(guest.stay.accessEndsAt);
  const page = await openApp(guest);
  await openTab(page, "Inbox");

  await pressButton(page, /Reading light is broken/);

  await getText(page, /the chat is read-only/).waitFor();
  await expect(getText(page, /^Done/)).toHaveText("Done");
});
