import {
  createSentCampaign,
  postCampaignWithdrawal,
} from "../../server/test/factories/campaigns.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { getResponseBody } from "../../server/test/factories/users.js";
import {
  PERMISSION_DENIED,
  PERMISSION_UNDETERMINED,
} from "../support/notificationSteps.js";
import {
  getButton,
  getText,
  pressButton,
  restartWithoutCache,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

const openNotificationList = (page, t) =>
  pressButton(page, new RegExp(`^${t("notificationList.open")}`));

for (const mode of ["guest", "staff"]) {
  test(`${mode} notifications`, async ({ demo, openApp, capture, t }) => {
    const page = await openApp(
      mode === "guest" ? demo.guests.jonas : demo.staff,
      PERMISSION_UNDETERMINED,
    );
    await getButton(page, t("notificationPermission.allow")).waitFor();
    await capture(page, `notifications-${mode}-permission`);
    await pressButton(
      page,
      t(
        mode === "guest"
          ? "notificationPermission.allow"
          : "notificationPermission.skip",
      ),
    );
    await openNotificationList(page, t);
    await getButton(page, t("notificationList.markAllRead")).waitFor();
    await capture(page, `notifications-${mode}-list`);
    await pressButton(page, t("notificationPreferences.title"));
    await page
      .getByRole("switch", { name: t("notificationKinds.activity.title") })
      .click();
    await capture(page, `notifications-${mode}-settings`);
  });
}

test("no notifications", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager, PERMISSION_DENIED);
  await captureLoadStates(page, "notifications-list", {
    url: "**/notifications",
    open: () => openNotificationList(page, t),
  });
  await getText(page, t("notificationList.emptyTitle")).waitFor();
  await capture(page, "notifications-empty-denied");
  await captureLoadStates(page, "notifications-settings", {
    url: "**/notification-preferences",
    open: () => pressButton(page, t("notificationPreferences.title")),
  });
  await getText(page, t("notificationKinds.alert.title")).waitFor();
});

test("announcements", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.jonas);
  await getButton(page, t("announcements.seeAll")).evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await capture(page, "announcements-home");
  await pressButton(page, t("announcements.seeAll"));
  await capture(page, "announcements-list");
  await pressButton(page, t("common.back"));
  await openNotificationList(page, t);
  await getText(page, "Rooftop barbecue tonight").waitFor();
  await setOffline(page, true);
  await capture(page, "notifications-guest-offline");
});

test("withdrawn announcement", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const guest = await createGuest(hostel);
  const campaign = await createSentCampaign(hostel);
  const page = await openApp(guest);
  await getText(page, campaign.title).waitFor();
  await captureLoadStates(page, "announcements", {
    url: "**/announcements?*",
    open: async () => {
      await restartWithoutCache(page);
      await openNotificationList(page, t);
      await getText(page, campaign.title).click();
    },
  });
  await getText(page, campaign.title).waitFor();

  await getResponseBody(postCampaignWithdrawal(hostel, campaign));
  await getText(page, t("announcements.emptyTitle")).waitFor();
  await capture(page, "announcements-empty");
});
