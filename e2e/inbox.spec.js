import { createStaff } from "../server/test/factories/hostels.js";
import { createJpeg } from "../server/test/factories/images.js";
import {
  createMessage,
  listMessageTexts,
} from "../server/test/factories/messages.js";
import {
  createReplyTemplate,
  createRequest,
} from "../server/test/factories/requests.js";
import { createGuest } from "../server/test/factories/stays.js";
import {
  attachPhoto,
  failNextSend,
  openGuestChat,
  sendChatMessage,
  waitUntilPersisted,
} from "./support/chatSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
  setOffline,
} from "./support/phone.js";

async function openStaffChat(page) {
  await openTab(page, "Inbox");
  await pressButton(page, "Message a guest");
  await pressButton(page, /Ana Lopez/);
}

test("acceptance 12: offline, Inbox shows cached messages, a disabled Send and the banner", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const message = await createMessage(
    hostel.manager,
    guest.stay.id,
    "Your bed is ready",
  );
  const page = await openApp(guest);
  await waitUntilPersisted(page, message.id);

  // The guest is still on Home and has never opened Inbox.
  await setOffline(page, true);
  await openGuestChat(page);
  await fillField(page, "Message reception", "Thank you");

  await expect(getText(page, "Your bed is ready")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
  await expect(getText(page, /^Offline/)).toBeVisible();
});

test("a request's thread opens after an offline restart", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const request = await createRequest(guest);
  const reply = await createMessage(hostel.manager, request.id, "On my way");
  const page = await openApp(guest);
  await waitUntilPersisted(page, reply.id);

  await setOffline(page, true);
  await page.reload();
  await openTab(page, "Inbox");
  await pressButton(page, /Reading light is broken/);

  await expect(getButton(page, "On my way")).toBeVisible();
});

test("the Inbox tab counts a message that arrived while the app was closed", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await waitUntilPersisted(page, "getUnreadCounts");
  const appUrl = page.url();
  await page.goto(new URL("/health", appUrl).href);

  await createMessage(hostel.manager, guest.stay.id);
  await page.goto(appUrl);

  await expect(page.getByRole("tab", { name: "Inbox" })).toHaveText("Inbox1");
});

test("staff open the photo of a guest's new request", async ({
  hostel,
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(hostel));
  await openTab(guestPage, "Inbox");
  await pressButton(guestPage, "New request");
  await selectOption(guestPage, "Maintenance");
  await fillField(guestPage, "What do you need?", "The tap is leaking");
  await attachPhoto(guestPage, {
    buttonName: "Gallery",
    buffer: await createJpeg(),
  });
  await getButton(guestPage, "Remove photo").waitFor();
  await pressButton(guestPage, "Send request");

  const staffPage = await openApp(await createStaff(hostel));
  await pressButton(staffPage, "Open requests: 1");
  await pressButton(staffPage, /The tap is leaking/);

  await expect(
    getButton(staffPage, "Open photo").locator("img"),
  ).toHaveAttribute("src", /^data:image\/jpeg/);
});

test("a saved reply reaches the guest as unread", async ({
  hostel,
  openApp,
}) => {
  await createReplyTemplate(hostel, "Your parcel is here");
  const guestPage = await openApp(await createGuest(hostel));
  const staffPage = await openApp(await createStaff(hostel));
  await openStaffChat(staffPage);

  await pressButton(staffPage, "Saved replies");
  await pressSheetButton(staffPage, "Your parcel is here");
  await pressButton(staffPage, "Send");

  await expect(guestPage.getByRole("tab", { name: "Inbox" })).toHaveText(
    "Inbox1",
  );
});

test("staff see that the guest has read their message", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createMessage(hostel.manager, guest.stay.staffThreadId);
  const staffPage = await openApp(hostel.manager);
  await openStaffChat(staffPage);

  await openGuestChat(await openApp(guest));

  await expect(getText(staffPage, /^Seen \d\d:\d\d$/)).toBeVisible();
});

test("reading the chat clears the Inbox tab's count", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createMessage(hostel.manager, guest.stay.staffThreadId, "Welcome");
  const page = await openApp(guest);
  await page.getByRole("tab", { name: "Inbox 1" }).waitFor();

  await openGuestChat(page);
  await getText(page, "Welcome").waitFor();
  await openTab(page, "Home");

  await expect(page.getByRole("tab", { name: "Inbox" })).toHaveText("Inbox");
});

test("a failed send survives a restart and goes out once on retry", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await openGuestChat(page);
  await failNextSend(page);
  await sendChatMessage(page, {
    label: "Message reception",
    text: "Is breakfast included?",
  });
  await waitUntilPersisted(page, "NETWORK_ERROR");
  await page.reload();
  await openGuestChat(page);

  await pressButton(page, "Try again");

  await expect
    .poll(() => listMessageTexts(hostel.manager, guest.stay.id))
    .toEqual(["Is breakfast included?"]);
  await expect(getButton(page, "Is breakfast included?")).toHaveCount(1);
  await expect(getText(page, "Not sent")).toBeHidden();
});

test("a note that staff add appears in the guest's Inbox", async ({
  hostel,
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(hostel));
  await openTab(guestPage, "Inbox");
  await selectOption(guestPage, "Notes");
  const staffPage = await openApp(await createStaff(hostel));
  await pressButton(staffPage, /Lopez/);
  await pressButton(staffPage, /notes/i);

  await pressButton(staffPage, "Add a note");
  await fillField(staffPage, "Note", "Bottom bunk");
  await pressSheetButton(staffPage, "Save");

  await expect(getText(staffPage, "PMS not connected")).toBeVisible();
  await expect(getText(guestPage, "Bottom bunk")).toBeVisible();
});

test("an open chat becomes read-only when access ends", async ({
  server,
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createMessage(hostel.manager, guest.stay.id, "Safe travels");
  const page = await openApp(guest);
  await openGuestChat(page);

  await server.setTime(guest.stay.accessEndsAt);

  await expect(
    getText(page, "This stay has ended, so the chat is read-only."),
  ).toBeVisible();
  await expect(getButton(page, "Safe travels")).toBeVisible();
});
