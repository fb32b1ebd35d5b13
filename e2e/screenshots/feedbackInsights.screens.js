import { createFeedback } from "../../server/test/factories/feedback.js";
import { createGuest } from "../../server/test/factories/stays.js";
import {
  getText,
  pressButton,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { openManageSection } from "./staffSteps.js";

// The plot is drawn after its first layout.
const waitForPlot = (page) =>
  page.getByRole("img").locator("svg circle").waitFor();

/** Picks the first day of the month that is `monthCount` months before the field's value. */
async function selectEarlierMonth(page, { t, fieldName, monthCount }) {
  await pressButton(page, new RegExp(`^${t(`dataExport.${fieldName}`)}: `));
  for (let index = 0; index < monthCount; index += 1) {
    await pressButton(page, t("time.previousMonth"));
  }
  await page.getByRole("dialog").getByRole("radio").first().click();
}

test("insights", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await openManageSection(page, { t, name: "insights" });
  for (const dayCount of [7, 90, 30]) {
    await selectOption(page, t("insights.days", { dayCount }));
    await waitForPlot(page);
    await capture(page, `insights-${dayCount}-days`);
  }
  await getText(page, t("insights.bestSellers")).scrollIntoViewIfNeeded();
  await capture(page, "insights-end");
  await pressButton(page, t("dataExport.title"));
  await selectOption(page, t("dataExport.kinds.check_ins"));
  await capture(page, "insights-export");
});

test("export field errors", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openManageSection(page, { t, name: "insights" });
  await pressButton(page, t("dataExport.title"));

  await selectEarlierMonth(page, { t, fieldName: "startDate", monthCount: 12 });
  await pressButton(page, t("dataExport.submit"));
  await getText(
    page,
    t("errors.EXPORT_RANGE_TOO_LONG", { maxDayCount: 366 }),
  ).waitFor();
  await capture(page, "insights-export-range-error");

  await selectEarlierMonth(page, { t, fieldName: "endDate", monthCount: 14 });
  await pressButton(page, t("dataExport.submit"));
  await getText(page, t("errors.END_BEFORE_START")).waitFor();
  await capture(page, "insights-export-order-error");
});

test("insights of a new hostel", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await captureLoadStates(page, "insights", {
    url: "**/insights?*",
    open: () => openManageSection(page, { t, name: "insights" }),
  });
  await getText(page, t("insights.emptyTitle")).waitFor();
  await capture(page, "insights-empty");

  await setOffline(page, true);
  await selectOption(page, t("insights.days", { dayCount: 7 }));
  await capture(page, "insights-offline");

  await createFeedback(await createGuest(hostel), { overallScore: 1 });
  await setOffline(page, false);
  await waitForPlot(page);
  await capture(page, "insights-first-score");
});
