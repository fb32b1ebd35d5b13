import range from "lodash/range.js";
import {
  createActivity,
  joinActivity,
} from "../server/test/factories/activities.js";
import { createStaff } from "../server/test/factories/hostels.js";
import {
  createCommunityGuest,
  createMessage,
  createMessages,
  hideMessage,
  listMessageTexts,
  muteGuest,
} from "../server/test/factories/messages.js";
import { createGuest } from "../server/test/factories/stays.js";
import { openMessageActions, sendChatMessage } from "./support/chatSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getField,
  getText,
  listOpenedUrls,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
  setOffline,
} from "./support/phone.js";

async function openCommunity(openApp, user) {
  const page = await openApp(user);
  await openTab(page, "Community");
  return page;
}

/** The list is inverted, so the newest message comes first in the document. */
const getNumberedMessages = (page) => getButton(page, /^Message \d+$/);

const buildTexts = (start, end) =>
  range(start, end + 1).map((number) => `Message ${number}`);

test("acceptance 11: the third guest sees Activity full at a cap of 2", async ({
  hostel,
  openApp,
}) => {
  const creatorPage = await openCommunity(openApp, await createGuest(hostel));
  await selectOption(creatorPage, "Activities");
  await pressButton(creatorPage, "Plan one");
  await fillField(creatorPage, "What's the plan?", "Tandem ride");
  await fillField(creatorPage, "Time", "1900");
  await fillField(creatorPage, "Meeting point", "Reception");
  for (const expectedCap of ["5", "4", "3", "2"]) {
    await pressButton(creatorPage, "Decrease: Group size");
    await getText(creatorPage, expectedCap).waitFor();
  }
  await pressButton(creatorPage, "Post activity");
  await pressSheetButton(creatorPage, "Agree and post");

  const secondPage = await openCommunity(openApp, await createGuest(hostel));
  await pressButton(secondPage, "Join");
  await expect(getText(creatorPage, "2 of 2 going")).toBeVisible();

  const thirdPage = await openCommunity(openApp, await createGuest(hostel));
  await selectOption(thirdPage, "Activities");
  await expect(getButton(thirdPage, "Activity full")).toBeDisabled();
});

test("a suggestion fills the title of a new activity", async ({
  hostel,
  openApp,
}) => {
  const page = await openCommunity(openApp, await createGuest(hostel));
  await selectOption(page, "Activities");
  await pressButton(page, "Plan one");

  await selectOption(page, "Dinner");

  await expect(getField(page, "What's the plan?")).toHaveValue("Dinner");
});

test("a message's menu opens its link", async ({ hostel, openApp }) => {
  const text = "The timetable is at https://example.com/bus.";
  await createMessage(hostel.manager, hostel.id, text);
  const page = await openCommunity(openApp, await createGuest(hostel));

  await openMessageActions(page, text);
  await pressSheetButton(page, "https://example.com/bus");

  await expect
    .poll(() => listOpenedUrls(page))
    .toEqual(["https://example.com/bus"]);
});

test("the first message goes out after the guest accepts the house rules", async ({
  hostel,
  openApp,
}) => {
  const page = await openCommunity(openApp, await createGuest(hostel));

  await sendChatMessage(page, { label: "Message everyone", text: "Hi all" });
  await pressSheetButton(page, "Agree and post");

  await expect
    .poll(() => listMessageTexts(hostel.manager, hostel.id))
    .toEqual(["Hi all"]);
});

test("three messages and a hide missed offline show once and in order", async ({
  hostel,
  openApp,
}) => {
  const [, secondMessage] = await createMessages(
    hostel.manager,
    hostel.id,
    buildTexts(1, 2),
  );
  const page = await openCommunity(openApp, await createGuest(hostel));
  await getText(page, "Message 2").waitFor();

  await setOffline(page, true);
  await createMessages(hostel.manager, hostel.id, buildTexts(3, 5));
  await hideMessage(hostel.manager, secondMessage);
  await setOffline(page, false);

  await expect(getNumberedMessages(page)).toHaveText([
    "Message 5",
    "Message 4",
    "Message 3",
    "Message 1",
  ]);
});

test("more than a page of messages missed offline shows once and in order", async ({
  hostel,
  openApp,
}) => {
  const firstMessage = await createMessage(
    hostel.manager,
    hostel.id,
    "Message 1",
  );
  const page = await openCommunity(openApp, await createGuest(hostel));
  await getText(page, "Message 1").waitFor();

  await setOffline(page, true);
  await createMessages(hostel.manager, hostel.id, buildTexts(2, 61));
  await hideMessage(hostel.manager, firstMessage);
  await setOffline(page, false);

  await expect(getNumberedMessages(page)).toHaveText(
    buildTexts(2, 61).reverse(),
  );
});

test("scrolling up loads the older page", async ({ hostel, openApp }) => {
  await createMessages(hostel.manager, hostel.id, buildTexts(1, 60));
  const page = await openCommunity(openApp, await createGuest(hostel));

  await getButton(page, "Message 11").scrollIntoViewIfNeeded();

  await expect(getButton(page, "Message 1")).toBeAttached();
});

test("a message that arrives below the reading position is counted on the scroll button", async ({
  hostel,
  openApp,
}) => {
  await createMessages(hostel.manager, hostel.id, buildTexts(1, 30));
  const page = await openCommunity(openApp, await createGuest(hostel));
  await pressButton(page, "30 new messages");
  await getButton(page, "Go to the latest message").waitFor();

  await createMessage(hostel.manager, hostel.id, "Message 31");

  await expect(
    getButton(page, "Go to the latest message · 1 new message"),
  ).toBeVisible();
});

test("the scroll button returns to the newest message", async ({
  hostel,
  openApp,
}) => {
  await createMessages(hostel.manager, hostel.id, buildTexts(1, 30));
  const page = await openCommunity(openApp, await createGuest(hostel));
  await pressButton(page, "30 new messages");

  await pressButton(page, "Go to the latest message");

  await expect(getText(page, "Message 30")).toBeInViewport();
});

test("a muted guest is told before they fill in a new activity", async ({
  hostel,
  openApp,
}) => {
  const guest = await createCommunityGuest(hostel);
  await muteGuest(hostel.manager, guest);
  const page = await openCommunity(openApp, guest);
  await selectOption(page, "Activities");

  await pressButton(page, "Plan one");

  await expect(
    getText(page, "You can't plan activities right now"),
  ).toBeVisible();
});

test("staff hide a reported message, and it leaves the reporter's chat", async ({
  hostel,
  openApp,
}) => {
  await createMessage(
    await createCommunityGuest(hostel),
    hostel.id,
    "Cheap tickets",
  );
  const guestPage = await openCommunity(openApp, await createGuest(hostel));
  await openMessageActions(guestPage, "Cheap tickets");
  await pressSheetButton(guestPage, "Report");
  await pressSheetButton(guestPage, "Spam or selling");

  const staffPage = await openCommunity(openApp, await createStaff(hostel));
  await pressButton(staffPage, "Reports");
  await pressButton(staffPage, "Hide message");

  await expect(getText(guestPage, "Break the ice")).toBeVisible();
});

test("blocking a guest removes their messages", async ({ hostel, openApp }) => {
  await createMessage(
    await createCommunityGuest(hostel, { displayName: "Tom Becker" }),
    hostel.id,
    "Message 1",
  );
  await createMessage(hostel.manager, hostel.id, "Message 2");
  const page = await openCommunity(openApp, await createGuest(hostel));

  await openMessageActions(page, "Message 1");
  await pressSheetButton(page, "Block Tom Becker");
  await getText(page, "Block Tom Becker?").waitFor();
  await pressSheetButton(page, "Block Tom Becker");

  await expect(getNumberedMessages(page)).toHaveText(["Message 2"]);
});

test("a member's group chat becomes read-only when the creator cancels", async ({
  hostel,
  openApp,
}) => {
  const creator = await createCommunityGuest(hostel);
  const member = await createCommunityGuest(hostel);
  await joinActivity(member, await createActivity(creator));
  const memberPage = await openCommunity(openApp, member);
  await pressButton(memberPage, /Sunset hike/);
  await pressButton(memberPage, "Open group chat");

  const creatorPage = await openCommunity(openApp, creator);
  await pressButton(creatorPage, /Sunset hike/);
  await pressButton(creatorPage, "Options");
  await pressSheetButton(creatorPage, "Cancel activity");
  await getText(creatorPage, "Cancel “Sunset hike”?").waitFor();
  await pressSheetButton(creatorPage, "Cancel activity");

  await expect(
    getText(memberPage, "This activity is off, so the chat is read-only."),
  ).toBeVisible();
});

test("yesterday's activity card says that it has ended", async ({
  server,
  hostel,
  openApp,
}) => {
  const guest = await createCommunityGuest(hostel);
  await createActivity(guest);
  await server.advanceTime({ days: 1 });

  const page = await openCommunity(openApp, guest);

  await expect(getButton(page, "Ended")).toBeDisabled();
});
