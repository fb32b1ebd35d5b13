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
