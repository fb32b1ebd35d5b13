import { createActivity } from "../../server/test/factories/activities.js";
import {
  createCommunityGuest,
  createMessage,
  createMessages,
  markRead,
  muteGuest,
} from "../../server/test/factories/messages.js";
import { createGuest } from "../../server/test/factories/stays.js";
import {
  LONG_NAME,
  openMessageActions,
  THREAD_MESSAGES_URL,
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
import { captureSegmentStates } from "./chatSegments.js";
import { test } from "./fixtures.js";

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
  await getText(page, "Front steps").waitFor();
  await capture(page, "community-activities");
  await pressButton(page, /Sunset hike/);
  await getText(page, t("activity.meetingPoint")).waitFor();
  await capture(page, "community-activity");
  await pressButton(page, t("activity.join"));
  await pressButton(page, new RegExp(t("activity.openChat")));
  await getText(page, "I can bring a speaker").waitFor();
  await capture(page, "community-activity-chat");
  await pressButton(page, t("common.back"));
  await getText(page, t("activity.going")).waitFor();
  await capture(page, "community-activity-joined");
  await pressButton(page, t("chat.options"));
  await getButton(page, t("activity.leave")).waitFor();
  await capture(page, "community-activity-actions");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("common.back"));

  await setOffline(page, true);
  await pressButton(page, /Share a taxi/);
  await getText(page, t("activity.meetingPoint")).waitFor();
  await capture(page, "community-activity-full-offline");
});

test("community loading, error and empty", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(await createGuest(hostel));
  const segments = [
    {
      name: "chat",
      url: THREAD_MESSAGES_URL,
      emptyKey: "community.emptyChatTitle",
    },
    {
      name: "activities",
      url: /\/activities\?/,
      emptyKey: "community.emptyActivitiesTitle",
    },
  ];

  await captureSegmentStates(
    { capture, captureLoadStates, t },
    { page, tabName: "community", segments },
  );
});

test("unread messages", async ({ hostel, openApp, capture, t }) => {
  const author = await createCommunityGuest(hostel, {
    displayName: "Yuna Seo",
  });
  const reader = await createCommunityGuest(hostel);
  await markRead(reader, await createMessage(reader, hostel.id));
  await createMessages(
    author,
    hostel.id,
    Array.from({ length: 20 }, (value, index) => `Quiz question ${index + 1}`),
  );

  const page = await openApp(reader);
  await openTab(page, t("community.title"));
  const jumpButton = getButton(page, t("chat.unreadCount", { count: 20 }));
  await jumpButton.waitFor();
  await capture(page, "community-chat-unread-button");
  await jumpButton.click();
  await jumpButton.waitFor({ state: "hidden" });
  await getButton(page, t("chat.scrollToLatest")).waitFor();
  await createMessage(author, hostel.id);
  await getButton(
    page,
    new RegExp(t("chat.unreadCount", { count: 1 })),
  ).waitFor();
  await capture(page, "community-chat-unread-divider");
});

test("uncached chat offline", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("inbox.title"));
  await setOffline(page, true);
  await openTab(page, t("community.title"));
  await getText(page, t("states.offlineTitle")).waitFor();
  await capture(page, "community-chat-uncached-offline");
});

test("new activity", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(await createGuest(hostel));
  await openTab(page, t("community.title"));
  await selectOption(page, t("community.activities"));
  await pressButton(page, t("community.planFirst"));
  await getButton(page, t("newActivity.submit")).waitFor();
  await capture(page, "community-new-activity");
  await selectOption(page, t("newActivity.suggestions.dinner"));
  await fillField(page, t("newActivity.time"), "0900");
  await pressButton(page, t("newActivity.submit"));
  await getText(page, t("errors.REQUIRED")).waitFor();
  await capture(page, "community-new-activity-errors");

  await fillField(page, t("newActivity.time"), "2000");
  await fillField(page, t("activity.meetingPoint"), "Reception");
  await pressButton(page, t("newActivity.submit"));
  await getButton(page, t("communityRules.accept")).waitFor();
  await capture(page, "community-rules");
  await captureLoadStates(page, "community-activity", {
    url: /\/activities[/?]/,
    async open() {
      await pressSheetButton(page, t("communityRules.accept"));
      await getText(page, t("activity.title")).waitFor();
    },
  });

  await pressButton(page, t("activity.openChat"));
  await getText(page, t("activity.emptyChatTitle")).waitFor();
  await capture(page, "community-activity-chat-empty");
});

test("closed activity", async ({ hostel, openApp, capture, t }) => {
  const guest = await createCommunityGuest(hostel);
  const { id } = await createActivity(guest);
  const page = await openApp(guest);
  await openTab(page, t("community.title"));
  await pressButton(page, /Sunset hike/);
  await pressButton(page, t("chat.options"));
  await pressSheetButton(page, t("activity.cancel"));
  await capture(page, "community-activity-cancel");
  await pressSheetButton(page, t("activity.cancel"));
  await getText(page, t("activity.closedNotice.cancelled")).waitFor();
  await capture(page, "community-activity-cancelled");

  await hostel.manager.delete(`/activities/${id}`);
  await getText(page, t("errors.ACTIVITY_NOT_FOUND")).waitFor();
  await capture(page, "community-activity-removed");
});

test("a muted guest reads long names and a link", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  const author = await createCommunityGuest(hostel, { displayName: LONG_NAME });
  const reader = await createCommunityGuest(hostel);
  const text =
    "The route: https://maps.example.com/routes/old-lighthouse?from=hostel.";
  await createActivity(author, {
    title: "Sunrise hike to the old lighthouse, then breakfast at the port",
    meetingPoint: "The bus stop opposite the bakery on the main square",
  });
  await createMessage(author, hostel.id, text);
  await muteGuest(hostel.manager, reader);

  const page = await openApp(reader);
  await openTab(page, t("community.title"));
  await getButton(page, t("activity.join")).waitFor();
  await capture(page, "community-chat-long-name");
  await openMessageActions(page, text);
  await capture(page, "community-link-actions");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, /Sunrise hike/);
  await getText(page, t("activity.meetingPoint")).waitFor();
  await capture(page, "community-activity-long-name");
  await pressButton(page, t("common.back"));

  await selectOption(page, t("community.activities"));
  await pressButton(page, t("community.plan"));
  await getText(page, t("newActivity.mutedTitle")).waitFor();
  await capture(page, "community-new-activity-muted");
});
