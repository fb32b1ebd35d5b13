import { expect } from "../support/fixtures.js";
import { pressRow } from "../support/manageSteps.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("offers and deals", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await openTab(page, t("manage.title"));
  await pressRow(page, t("content.title"));
  await capture(page, "content-hub");
  await pressRow(page, t("content.offers.title"));
  await capture(page, "content-offers");
  await pressButton(page, /Morning kayak trip/);
  await capture(page, "content-offer-editor");
  await pressButton(page, t("content.preview"));
  await capture(page, "content-offer-preview");
  await pressButton(page, t("offerEditor.closePreview"));
  await getButton(page, t("offerEditor.delete")).scrollIntoViewIfNeeded();
  await capture(page, "content-offer-editor-end");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("common.back"));
  await pressRow(page, t("content.deals.title"));
  await capture(page, "content-deals");
  await pressButton(page, /Welcome deal/);
  await capture(page, "content-deal-editor");
  await fillField(page, t("dealEditor.discount"), "100");
  await pressButton(page, t("common.save"));
  await expect(getText(page, t("errors.DEAL_LIMIT_REQUIRED"))).toBeInViewport({
    ratio: 1,
  });
  await capture(page, "content-deal-editor-errors");
  await page.getByLabel(t("dealEditor.offer")).click();
  await capture(page, "content-deal-editor-offer");
});

test("the first offer and deal", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await openTab(page, t("manage.title"));
  await pressRow(page, t("content.title"));
  const urlsBySection = { offers: "**/managed-offers?*", deals: "**/deals?*" };

  for (const [section, url] of Object.entries(urlsBySection)) {
    await captureLoadStates(page, `content-${section}`, {
      url,
      open: () => pressRow(page, t(`content.${section}.title`)),
    });
    await capture(page, `content-${section}-empty`);
    await pressButton(page, t("content.createFirst"));
    await pressButton(page, t("common.save"));
    await getText(page, t("errors.REQUIRED")).waitFor();
    await capture(page, `content-${section}-required-fields`);
    await pressButton(page, t("common.back"));
    await pressButton(page, t("common.back"));
  }
});
