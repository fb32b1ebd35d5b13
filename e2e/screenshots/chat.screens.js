import fs from "node:fs";
import path from "node:path";
import { createActivity } from "../../server/test/factories/activities.js";
import { createHostel } from "../../server/test/factories/hostels.js";
import {
  createCommunityGuest,
  createMessage,
  reportMessage,
} from "../../server/test/factories/messages.js";
import { createRequest } from "../../server/test/factories/requests.js";
import { createGuest } from "../../server/test/factories/stays.js";
import {
  attachPhoto,
  failNextSend,
  openMessageActions,
} from "../support/chatSteps.js";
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

const PHOTO_PATH = path.join(
  import.meta.dirname,
  "../../src/assets/images/source/default-hostel-cover.jpg",
);
const LONG_NAME =
  "Maria de los Ángeles Fernández de Córdoba y Villavicencio Jr";

test("guest inbox", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.tom);
  await openTab(page, t("inbox.title"));
  await getText(page, "Reading light is broken").waitFor();
  await capture(page, "inbox-requests");
  await pressButton(page, /Reading light is broken/);
  await getButton(page, "On my way up with a new bulb.").waitFor();
  await capture(page, "inbox-request");
  await pressButton(page, t("common.back"));

  await pressButton(page, t("newRequest.title"));
  await capture(page, "inbox-new-request");
  await fillField(page, t("newRequest.text"), "This window does not close");
  await attachPhoto(page, {
    buttonName: t("newRequest.photoSources.library"),
    buffer: fs.readFileSync(PHOTO_PATH),
  });
  await pressButton(page, t("newRequest.submit"));
  await getButton(page, t("request.openPhoto")).waitFor();
  await capture(page, "inbox-request-photo");
  await pressButton(page, t("common.back"));

  await selectOption(page, t("inbox.notes"));
  await capture(page, "inbox-notes");
  await selectOption(page, t("inbox.chat"));
  await failNextSend(page);
  await fillField(page, t("inbox.placeholder"), "Can I check out at noon?");
  await pressButton(page, t("chat.send"));
  await getText(page, t("chat.notSent")).waitFor();
  await capture(page, "inbox-chat-failed");
  await setOffline(page, true);
  await fillField(page, t("inbox.placeholder"), "Thank you so much");
  await capture(page, "inbox-chat-offline");

  await demo.server.setTime(demo.guests.tom.stay.accessEndsAt);
  await setOffline(page, false);
  await getText(page, t("chat.readOnly.STAY_NOT_ACTIVE")).waitFor();
  await capture(page, "inbox-chat-read-only");
});

test("guest community", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.tom);
  await openTab(page, t("community.title"));
  await getText(page, "Sunset hike").waitFor();
  await capture(page, "community-chat");
  await openMessageActions(page, "I am in. I will bring snacks");
  await capture(page, "community-message-actions");
  await pressSheetButton(page, t("moderation.report"));
  await capture(page, "community-report");
  await pressSheetButton(page, t("common.close"));

  await selectOption(page, t("community.activities"));
  await capture(page, "community-activities");
  await pressButton(page, /Sunset hike/);
  await capture(page, "community-activity");
  await pressButton(page, t("activity.join"));
  await pressButton(page, new RegExp(t("activity.openChat")));
  await getText(page, "I can bring a speaker").waitFor();
  await capture(page, "community-activity-chat");
});

test("staff inbox", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.staff);
  await openTab(page, t("inbox.title"));
  await getButton(page, /Reading light is broken/).waitFor();
  await capture(page, "staff-inbox-requests");
  await pressButton(page, /Reading light is broken/);
  await getButton(page, "On my way up with a new bulb.").waitFor();
  await capture(page, "staff-inbox-request");
  await pressButton(page, t("common.back"));

  await selectOption(page, t("staffInbox.chats"));
  await capture(page, "staff-inbox-chats");
  await pressButton(page, t("guestPicker.title"));
  await capture(page, "staff-inbox-guest-picker");
  await pressButton(page, /Yuna Seo/);
  await getText(page, "Bottom please, if there is one").waitFor();
  await capture(page, "staff-inbox-chat");
  await pressButton(page, t("replyTemplates.title"));
  await capture(page, "staff-inbox-reply-sheet");
  await pressSheetButton(page, t("replyTemplates.manage"));
  await capture(page, "staff-inbox-reply-templates");
});

test("booking notes", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.staff);
  await pressButton(page, /Yuna Seo/);
  await pressButton(page, t("booking.notes"));
  await getText(page, /^Bottom bunk/).waitFor();
  await capture(page, "staff-inbox-notes");
  await pressButton(page, t("bookingNotes.add"));
  await capture(page, "staff-inbox-note-form");
});

test("moderation", async ({ demo, openApp, capture, t }) => {
  const muteTitle = t("moderation.mute", { name: "Lucas Martin" });
  const page = await openApp(demo.staff);
  await openTab(page, t("community.title"));
  await openMessageActions(page, "I am in. I will bring snacks");
  await pressSheetButton(page, t("moderation.hide"));
  await getText(page, t("chat.hiddenFromGuests")).waitFor();
  // A restart dismisses the toast.
  await page.reload();
  await openTab(page, t("community.title"));
  await getText(page, t("chat.hiddenFromGuests")).waitFor();
  await capture(page, "moderation-chat");

  await pressButton(page, t("reportList.title"));
  await getButton(page, t("reportList.dismiss")).waitFor();
  await capture(page, "moderation-reports");
  await pressButton(page, t("chat.options"));
  await pressSheetButton(page, muteTitle);
  await capture(page, "moderation-mute");
  await pressSheetButton(page, muteTitle);
  await pressButton(page, t("mutedGuestList.title"));
  await getText(page, t("mutedGuestList.unmute")).waitFor();
  await capture(page, "moderation-muted-guests");
});

test("empty chat states", async ({ server, openApp, capture, t }) => {
  const hostel = await createHostel(server);
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("inbox.title"));
  await capture(page, "empty-inbox-requests");
  await selectOption(page, t("inbox.chat"));
  await capture(page, "empty-inbox-chat");
  await selectOption(page, t("inbox.notes"));
  await capture(page, "empty-inbox-notes");

  await openTab(page, t("community.title"));
  await fillField(page, t("community.placeholder"), "Hi all");
  await pressButton(page, t("chat.send"));
  await capture(page, "community-rules");
  await pressSheetButton(page, t("common.close"));
  await selectOption(page, t("community.activities"));
  await capture(page, "empty-activities");
  await pressButton(page, t("community.planFirst"));
  await capture(page, "community-new-activity");
});

test("empty staff lists", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("inbox.title"));
  await capture(page, "empty-staff-inbox");
  await selectOption(page, t("staffInbox.chats"));
  await capture(page, "empty-staff-chats");

  await openTab(page, t("community.title"));
  await pressButton(page, t("reportList.title"));
  await capture(page, "empty-reports");
  await pressButton(page, t("mutedGuestList.title"));
  await capture(page, "empty-muted-guests");
});

test("closed activity", async ({ hostel, openApp, capture, t }) => {
  const guest = await createCommunityGuest(hostel);
  await createActivity(guest);
  const page = await openApp(guest);
  await openTab(page, t("community.title"));
  await pressButton(page, /Sunset hike/);
  await pressButton(page, t("chat.options"));
  await pressSheetButton(page, t("activity.cancel"));
  await capture(page, "community-activity-cancel");
  await pressSheetButton(page, t("activity.cancel"));
  await getText(page, t("activity.closedNotice.cancelled")).waitFor();
  await capture(page, "community-activity-cancelled");
});

test("a 60-character name", async ({ hostel, openApp, capture, t }) => {
  const author = await createCommunityGuest(hostel, { displayName: LONG_NAME });
  const reader = await createCommunityGuest(hostel);
  await createRequest(author);
  await createMessage(author, author.stay.staffThreadId);
  await createActivity(author, {
    title: "Sunrise hike to the old lighthouse, then breakfast at the port",
    meetingPoint: "The bus stop opposite the bakery on the main square",
  });
  const message = await createMessage(author, hostel.id, "Who is in?");
  await reportMessage(reader, message.id);

  const page = await openApp(reader);
  await openTab(page, t("community.title"));
  await getButton(page, t("activity.join")).waitFor();
  await capture(page, "long-name-chat");
  await pressButton(page, /Sunrise hike/);
  await capture(page, "long-name-activity");

  const staffPage = await openApp(hostel.manager);
  await openTab(staffPage, t("inbox.title"));
  await capture(staffPage, "long-name-requests");
  await selectOption(staffPage, t("staffInbox.chats"));
  await pressButton(staffPage, new RegExp(LONG_NAME));
  await getButton(staffPage, "Hello").waitFor();
  await capture(staffPage, "long-name-staff-chat");
  await pressButton(staffPage, t("common.back"));
  await openTab(staffPage, t("community.title"));
  await pressButton(staffPage, t("reportList.title"));
  await capture(staffPage, "long-name-report");
});

test("chat loading and error", async ({ server, openApp, capture, t }) => {
  const { manager } = await createHostel(server);
  const page = await openApp(manager);
  await page.route("**/threads/*/messages", () => {});
  await openTab(page, t("community.title"));
  await getButton(page, t("chat.send")).waitFor();
  await capture(page, "community-loading", { isLoading: true });

  await setOffline(page, true);
  await page.reload();
  await openTab(page, t("community.title"));
  await getText(page, t("states.offlineTitle")).waitFor();
  await capture(page, "community-error");
});
