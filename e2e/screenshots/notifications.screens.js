import { createCampaign } from "../../server/test/factories/campaigns.js";
import { createHostel } from "../../server/test/factories/hostels.js";
import { getSystemBanner, SHOW_BANNERS } from "../support/notificationSteps.js";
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

const UNDETERMINED = {
  deviceSettings: { isNotificationPermissionUndetermined: "true" },
};

const openNotificationList = (page, t) =>
  pressButton(page, new RegExp(`^${t("notificationList.open")}`));

async function openCampaignList(page, t) {
  await openTab(page, t("manage.title"));
  await pressButton(page, new RegExp(`^${t("campaignList.title")}`));
}

for (const mode of ["guest", "staff"]) {
  test(`${mode} notifications`, async ({ demo, openApp, capture, t }) => {
    const page = await openApp(
      mode === "guest" ? demo.guests.jonas : demo.staff,
      UNDETERMINED,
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

test("announcements", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.jonas, SHOW_BANNERS);
  await getSystemBanner(page, "").waitFor();
  await getButton(page, t("announcements.seeAll")).evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await capture(page, "announcements-home");
  await pressButton(page, t("announcements.seeAll"));
  await getSystemBanner(page, "").evaluate((element) => element.remove());
  await capture(page, "announcements-list");
});

test("campaigns", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await openCampaignList(page, t);
  await getText(page, "See you soon").waitFor();
  await capture(page, "campaigns-list");
  await pressButton(page, /See you soon/);
  await capture(page, "campaigns-sent");
  await pressButton(page, t("common.back"));
  await pressButton(page, /Sleep in on your last day/);
  await capture(page, "campaigns-scheduled");
  await pressButton(page, t("campaignDetail.cancel"));
  await capture(page, "campaigns-cancel");
  await pressSheetButton(page, t("campaignDetail.keep"));
  await pressButton(page, t("common.back"));

  await pressButton(page, t("campaignEditor.newTitle"));
  await pressButton(page, t("campaignEditor.sendNow"));
  await capture(page, "campaigns-editor-errors");
  await fillField(page, t("campaignEditor.title"), "Rooftop barbecue tonight");
  await fillField(
    page,
    t("campaignEditor.body"),
    "Come up at 19:00. The first drink is on us.",
  );
  await selectOption(page, t("campaign.audiences.arriving_today"));
  await pressButton(page, t("campaignEditor.sendNow"));
  await capture(page, "campaigns-editor-confirm");
  await pressSheetButton(page, t("common.cancel"));
  await selectOption(page, t("campaignEditor.timings.scheduled"));
  await getText(page, "Rooftop barbecue tonight").scrollIntoViewIfNeeded();
  await capture(page, "campaigns-editor");
  await setOffline(page, true);
  await getText(page, t("campaign.link")).scrollIntoViewIfNeeded();
  await capture(page, "campaigns-editor-offline");
});

test("empty, denied and failed states", async ({
  server,
  openApp,
  capture,
  t,
}) => {
  const hostel = await createHostel(server);
  const page = await openApp(hostel.manager, {
    deviceSettings: { isNotificationPermissionDenied: "true" },
  });
  await openNotificationList(page, t);
  await capture(page, "notifications-empty-denied");
  await pressButton(page, t("common.back"));
  await openCampaignList(page, t);
  await capture(page, "campaigns-empty");

  await createCampaign(hostel, { sendAt: "2030-03-14T13:00:00-03:00" });
  await server.advanceTime({ hours: 4 });
  await getText(page, t("campaign.statuses.failed")).click();
  await capture(page, "campaigns-failed");
});
