import { getImportFixturePath } from "../../server/test/factories/bookingImports.js";
import { buildCsvFile, pickFile, pressRow } from "../support/manageSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("first day", async ({ server, hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await getText(page, t("manage.settingsSummary")).waitFor();
  await capture(page, "manage-first-day");
  await pressRow(page, t("setup.heading"));
  await pressButton(
    page,
    t("setup.skipStep", { step: t("setup.steps.profile.title") }),
  );
  await getText(page, t("setup.skipped")).waitFor();
  await capture(page, "manage-checklist");

  await pressButton(page, t("common.continue"));
  await pressRow(page, t("bookingImport.connectPms"));
  await capture(page, "manage-pms-disconnected");
  await pressButton(page, t("pmsConnection.connect"));
  const pms = server.pms.createAccount({
    hostelId: hostel.id,
    apiUrl: server.url,
  });
  await fillField(page, t("pmsConnection.url"), pms.url);
  await capture(page, "manage-pms-url");
  await pressSheetButton(page, t("pmsConnection.submit"));
  await getText(page, /^whsec_/).waitFor();
  await capture(page, "manage-pms-secret");
  await pressButton(page, t("pmsConnection.test"));
  await getText(page, t("pmsConnection.untestedTitle")).waitFor({
    state: "hidden",
  });
  await capture(page, "manage-pms-error");
});

test("settings", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await openTab(page, t("manage.title"));
  await getText(page, t("manage.settingsSummary")).waitFor();
  await capture(page, "manage-tab");
  await pressRow(page, t("manage.sections.settings"));
  await capture(page, "manage-settings");

  await pressRow(page, t("hostelProfile.title"));
  await capture(page, "manage-profile");
  await getText(
    page,
    new RegExp(`^${t("hostelProfile.currency")}`),
  ).scrollIntoViewIfNeeded();
  await capture(page, "manage-profile-region");

  const titleKeysByName = {
    "house-guide": "houseGuideEditor.title",
    "review-url": "reviewUrl.title",
    poster: "poster.title",
    "pms-connected": "pmsConnection.title",
  };
  for (const [name, titleKey] of Object.entries(titleKeysByName)) {
    await pressButton(page, t("common.back"));
    await pressRow(page, t(titleKey));
    await capture(page, `manage-${name}`);
  }
});

test("team", async ({ demo: { hostel, staff }, openApp, capture, t }) => {
  await hostel.manager.post("/invites", {
    hostelId: hostel.id,
    email: "bruno@example.com",
    role: "staff",
  });
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await pressRow(page, t("manage.sections.settings"));
  await pressRow(page, t("team.title"));
  await getText(page, "bruno@example.com").waitFor();
  await capture(page, "manage-team");

  await getText(page, staff.email).click();
  await capture(page, "manage-team-role");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("team.leave.label"));
  await pressSheetButton(page, t("team.leave.confirm"));
  await getText(page, t("errors.LAST_MANAGER")).waitFor();
  await capture(page, "manage-team-last-manager");
  await pressSheetButton(page, t("common.cancel"));
  await pressButton(page, t("team.invite"));
  await setOffline(page, true);
  await capture(page, "manage-team-invite-offline");

  const staffPage = await openApp(staff);
  await openTab(staffPage, t("manage.title"));
  await capture(staffPage, "manage-tab-staff");
});

test("booking import", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await pressRow(page, t("manage.sections.bookings"));
  await capture(page, "import-booking-list");
  await pressButton(page, t("bookingImport.title"));
  await capture(page, "import-intro");

  await pickFile(
    page,
    buildCsvFile("Nothing to report", "notes.txt"),
    t("bookingImport.pickFile"),
  );
  await getText(page, t("bookingImport.fileErrorTitle")).waitFor();
  await capture(page, "import-unreadable");

  await pickFile(
    page,
    buildCsvFile(
      "Folio,Who,Arrival,Departure\nF1,Priya Nair,2030-03-14,2030-03-17",
    ),
    t("common.change"),
  );
  await getText(page, t("errors.COLUMNS_MISSING")).waitFor();
  await capture(page, "import-columns-missing");
  await pressRow(page, t("bookingImport.fields.reference"));
  await capture(page, "import-column-sheet");
  await pressSheetButton(page, t("common.close"));

  await pickFile(
    page,
    getImportFixturePath("ambiguous-dates.csv"),
    t("common.change"),
  );
  await getText(
    page,
    t("bookingImport.dateQuestion", { value: "03/04/2030" }),
  ).waitFor();
  await capture(page, "import-ambiguous-dates");

  await pickFile(
    page,
    getImportFixturePath("agency-style.csv"),
    t("common.change"),
  );
  const importButton = getButton(page, t("bookingImport.submit", { count: 2 }));
  await importButton.waitFor();
  await capture(page, "import-preview");

  await page.route("**/bookings/import", async (route) => {
    await capture(page, "import-progress");
    await route.continue();
  });
  await importButton.click();
  await getText(page, t("bookingImport.resultMessage")).waitFor();
  await capture(page, "import-result");
});

test("printable poster", async ({ server, hostel, page, locale, capture }) => {
  const posterUrl = `${server.url}/hostels/${hostel.id}/poster?locale=${locale.split("-")[0]}`;
  await page.goto(posterUrl);
  await capture(page, "manage-poster-page");

  await hostel.manager.patch(`/hostels/${hostel.id}`, {
    name: "海辺のホステル Backpackers & Surf House Montevideo Ciudad Vieja Хостел",
  });
  await page.goto(posterUrl);
  await capture(page, "manage-poster-page-long-name");
});
