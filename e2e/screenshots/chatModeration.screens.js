import { createActivity } from "../../server/test/factories/activities.js";
import {
  createCommunityGuest,
  muteGuest,
  reportMessage,
} from "../../server/test/factories/messages.js";
import { LONG_NAME, openMessageActions } from "../support/chatSteps.js";
import {
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("moderation", async ({ demo, openApp, capture, t }) => {
  const muteTitle = t("moderation.mute", { name: "Lucas Martin" });
  const page = await openApp(demo.staff);
  await openTab(page, t("community.title"));
  await getText(page, "Sunset hike").waitFor();
  await openMessageActions(page, "I am in. I will bring snacks");
  await capture(page, "moderation-message-actions");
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
  await getText(page, t("reportList.authorMuted")).waitFor();

  await page.reload();
  await openTab(page, t("community.title"));
  await pressButton(page, t("reportList.title"));
  await pressButton(page, t("mutedGuestList.title"));
  await getText(page, t("mutedGuestList.unmute")).waitFor();
  await capture(page, "moderation-muted-guests");
});

test("moderation loading, error and empty", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("community.title"));

  await captureLoadStates(page, "moderation-reports", {
    url: /\/reports/,
    open: () => pressButton(page, t("reportList.title")),
  });
  await getText(page, t("reportList.emptyTitle")).waitFor();
  await capture(page, "moderation-reports-empty");

  await captureLoadStates(page, "moderation-muted-guests", {
    url: /\/mutes/,
    open: () => pressButton(page, t("mutedGuestList.title")),
  });
  await getText(page, t("mutedGuestList.emptyTitle")).waitFor();
  await capture(page, "moderation-muted-guests-empty");
});

test("a reported activity of a guest with a long name", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  const author = await createCommunityGuest(hostel, { displayName: LONG_NAME });
  const { cardMessageId } = await createActivity(author);
  await reportMessage(await createCommunityGuest(hostel), cardMessageId);
  await muteGuest(hostel.manager, author);

  const page = await openApp(hostel.manager);
  await openTab(page, t("community.title"));
  await selectOption(page, t("community.activities"));
  await getText(page, "Front steps").waitFor();
  await capture(page, "moderation-activities");
  await pressButton(page, t("reportList.title"));
  await getButton(page, t("reportList.dismiss")).waitFor();
  await capture(page, "moderation-reports-long-name");

  await pressButton(page, t("reportList.dismiss"));
  await getText(page, t("reportList.emptyTitle")).waitFor();
  await selectOption(page, t("reportList.filters.resolved"));
  await getText(page, LONG_NAME).waitFor();
  await capture(page, "moderation-reports-reviewed");

  await pressButton(page, t("mutedGuestList.title"));
  await getText(page, t("mutedGuestList.unmute")).waitFor();
  await capture(page, "moderation-muted-guests-long-name");
});
