import { createStaff } from "../../server/test/factories/hostels.js";
import { LONG_HOSTEL_NAME, pressRow } from "../support/manageSteps.js";
import {
  getButton,
  getText,
  openTab,
  pressButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { captureRefetchStates } from "./refetchStates.js";

test("manage tab", async ({ demo: { hostel, staff }, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await getText(page, t("manage.settingsSummary")).waitFor();
  await getText(page, t("setup.heading")).waitFor();
  await capture(page, "manage-tab");
  await getText(page, t("replyTemplates.title")).scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture(page, "manage-tab-offline");
  await page.close();

  const staffPage = await openApp(staff);
  await openTab(staffPage, t("manage.title"));
  await getText(staffPage, t("manage.bookingsEmpty")).waitFor();
  await getText(staffPage, /14:00/).waitFor();
  await capture(staffPage, "manage-tab-staff");
  await pressRow(staffPage, t("manage.desk.wifi"));
  await capture(staffPage, "manage-wifi");
});

test("manage tab of a new hostel's staff", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  await hostel.manager.patch(`/hostels/${hostel.id}`, {
    name: LONG_HOSTEL_NAME,
  });
  const page = await openApp(await createStaff(hostel));
  await openTab(page, t("manage.title"));
  await getText(page, t("manage.ordersEmpty")).waitFor();
  await capture(page, "manage-tab-long-name");

  await pressRow(page, t("poster.title"));
  await capture(page, "manage-poster-long-name");
  await pressButton(page, t("common.back"));
  await pressRow(page, t("manage.desk.wifi"));
  await capture(page, "manage-wifi-empty");
});

test("set-up checklist", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await getText(page, t("manage.settingsSummary")).waitFor();
  await getText(page, t("setup.heading")).waitFor();
  await capture(page, "manage-first-day");

  const skipStep = (name) =>
    pressButton(
      page,
      t("setup.skipStep", { step: t(`setup.steps.${name}.title`) }),
    );
  const completeStep = (name) =>
    hostel.manager.post(
      `/hostels/${hostel.id}/setup-checklist/${name}/complete`,
    );

  await pressRow(page, t("setup.heading"));
  await completeStep("bookings");
  await skipStep("profile");
  await getText(page, t("setup.skipped")).waitFor();
  await capture(page, "manage-checklist");

  await Promise.all(["team", "reviewUrl", "poster"].map(completeStep));
  await skipStep("houseGuide");
  await getText(page, t("setup.completedHeading")).waitFor();
  await capture(page, "manage-checklist-completed");
});

test("load states of the set-up checklist and a hostel editor", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await captureLoadStates(page, "manage-profile", {
    url: "**/hostels/*/settings",
    async open() {
      await openTab(page, t("manage.title"));
      await pressRow(page, t("setup.heading"));
      await getText(page, t("setup.steps.profile.title")).click();
    },
  });
  await getButton(page, t("common.save")).waitFor();
  await pressButton(page, t("common.back"));

  await captureRefetchStates(page, "manage-checklist", {
    url: "**/setup-checklist",
    invalidate: () =>
      pressButton(
        page,
        t("setup.skipStep", { step: t("setup.steps.profile.title") }),
      ),
    capture,
    t,
  });
  await getText(page, t("setup.skipped")).waitFor();
});
