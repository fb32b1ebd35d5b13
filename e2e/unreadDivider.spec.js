import {
  createCommunityGuest,
  createMessage,
  createMessages,
  markRead,
} from "../server/test/factories/messages.js";
import { openGuestChat, waitUntilPersisted } from "./support/chatSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
  setOffline,
} from "./support/phone.js";

const buildTexts = (count) =>
  Array.from({ length: count }, (value, index) => `Message ${index + 1}`);

/** Newest first. */
const getRows = (page) =>
  page.getByText(/^(Message \d+|New messages)$/).filter({ visible: true });

/** Opens the hostel chat of a guest who has read "Message 0" and none of the `unreadCount` after it. */
async function openHostelChat({ hostel, openApp, unreadCount }) {
  const guest = await createCommunityGuest(hostel);
  await markRead(
    guest,
    await createMessage(hostel.manager, hostel.id, "Message 0"),
  );
  await createMessages(hostel.manager, hostel.id, buildTexts(unreadCount));

  const page = await openApp(guest);
  await openTab(page, "Community");
  await getText(page, `Message ${unreadCount}`).waitFor();
  return page;
}

test("the divider stays above the first unread message as more arrive", async ({
  hostel,
  openApp,
}) => {
  const page = await openHostelChat({ hostel, openApp, unreadCount: 1 });

  await createMessage(hostel.manager, hostel.id, "Message 2");

  await expect(getRows(page)).toHaveText([
    "Message 2",
    "Message 1",
    "New messages",
    "Message 0",
  ]);
});

test("the divider is gone on the next visit", async ({ hostel, openApp }) => {
  const page = await openHostelChat({ hostel, openApp, unreadCount: 1 });
  await getText(page, "New messages").waitFor();

  await openTab(page, "Home");
  await openTab(page, "Community");

  await expect(getRows(page)).toHaveText(["Message 1", "Message 0"]);
});

test("the divider moves to a message that arrived on another tab", async ({
  hostel,
  openApp,
}) => {
  const page = await openHostelChat({ hostel, openApp, unreadCount: 1 });
  await openTab(page, "Home");
  const message = await createMessage(hostel.manager, hostel.id, "Message 2");
  await waitUntilPersisted(page, message.id);

  await openTab(page, "Community");

  await expect(getRows(page)).toHaveText([
    "Message 2",
    "New messages",
    "Message 1",
    "Message 0",
  ]);
});

test("a button scrolls to a divider that is off screen", async ({
  hostel,
  openApp,
}) => {
  const page = await openHostelChat({ hostel, openApp, unreadCount: 30 });

  await pressButton(page, "30 new messages");

  await expect(getText(page, "New messages")).toBeInViewport();
  await expect(getButton(page, "30 new messages")).toBeHidden();
});

test("the button reaches a divider that is two pages back", async ({
  hostel,
  openApp,
}) => {
  const page = await openHostelChat({ hostel, openApp, unreadCount: 115 });

  await pressButton(page, "50+ new messages");

  await expect(getText(page, "New messages")).toBeInViewport();
  await expect(getText(page, "Message 1")).toBeInViewport();
});

test("a cached thread shows its divider offline", async ({
  hostel,
  openApp,
}) => {
  const guest = await createCommunityGuest(hostel);
  const message = await createMessage(
    hostel.manager,
    guest.stay.id,
    "Message 1",
  );
  const page = await openApp(guest);
  await waitUntilPersisted(page, message.id);

  await setOffline(page, true);
  await openGuestChat(page);

  await expect(getRows(page)).toHaveText(["Message 1", "New messages"]);
});

test("staff see the divider in a guest's chat", async ({ hostel, openApp }) => {
  const guest = await createCommunityGuest(hostel);
  const [readMessage] = await createMessages(
    guest,
    guest.stay.id,
    buildTexts(2),
  );
  await markRead(hostel.manager, readMessage);
  const page = await openApp(hostel.manager);
  await openTab(page, "Inbox");
  await selectOption(page, "Chats");

  await pressButton(page, /Ana Lopez/);

  await expect(getRows(page)).toHaveText([
    "Message 2",
    "New messages",
    "Message 1",
  ]);
});
