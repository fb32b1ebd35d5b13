import { getImportFixturePath } from "../../server/test/factories/bookingImports.js";
import { buildCsvFile, pickFile, pressRow } from "../support/manageSteps.js";
import {
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

const IMPORT_URL = "**/bookings/import";

function failNextImport(page) {
  return page.route(
    IMPORT_URL,
    (route) =>
      route.fulfill({ status: 503, json: { code: "IMPORT_TIMED_OUT" } }),
    { times: 1 },
  );
}

test("booking import", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await pressRow(page, t("manage.sections.bookings"));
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

  await failNextImport(page);
  await pickFile(
    page,
    getImportFixturePath("agency-style.csv"),
    t("common.change"),
  );
  await getText(page, t("errors.IMPORT_TIMED_OUT")).waitFor();
  await capture(page, "import-preview-error");

  await pressButton(page, t("common.retry"));
  await getText(page, t("bookingImport.codePageQuestion")).waitFor();
  await capture(page, "import-code-page");
  await pressButton(page, t("bookingImport.moreCodePages"));
  await capture(page, "import-code-page-all");

  await pressButton(page, /^Díaz, Inés/);
  const importButton = getButton(page, t("bookingImport.submit", { count: 2 }));
  await importButton.waitFor();
  await capture(page, "import-preview");

  await setOffline(page, true);
  await capture(page, "import-offline");
  await setOffline(page, false);
  await failNextImport(page);
  await importButton.click();
  await getText(page, t("errors.IMPORT_TIMED_OUT")).waitFor();
  await capture(page, "import-save-error");

  await page.route(IMPORT_URL, async (route) => {
    await capture(page, "import-progress");
    await route.continue();
  });
  await importButton.click();
  await getText(page, t("bookingImport.resultMessage")).waitFor();
  await capture(page, "import-result");
});
