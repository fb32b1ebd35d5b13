import {
  createCampaign,
  createGuestWithPushToken,
} from "../../server/test/factories/campaigns.js";
import { createOffer } from "../../server/test/factories/extras.js";
import { createGuest } from "../../server/test/factories/stays.js";
import {
  fillField,
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { openManageSection } from "./staffSteps.js";

const openCampaignList = (page, t) =>
  openManageSection(page, { t, name: "campaigns" });

test("campaigns", async ({ demo, openApp, capture, captureLoadStates, t }) => {
  const page = await openApp(demo.hostel.manager);
  await captureLoadStates(page, "campaigns-list", {
    url: "**/campaigns?*",
    open: () => openCampaignList(page, t),
  });
  await pressButton(page, /Sleep in on your last day/);
  await getButton(page, t("campaignDetail.cancel")).waitFor();
  await capture(page, "campaigns-scheduled");
  await pressButton(page, t("campaignDetail.cancel"));
  await capture(page, "campaigns-cancel");
  await pressSheetButton(page, t("campaignDetail.keep"));
  await pressButton(page, t("common.back"));

  await captureLoadStates(page, "campaigns-detail", {
    url: "**/campaigns/*",
    open: () => pressButton(page, /See you soon/),
  });
  await getButton(page, t("campaignDetail.withdraw")).waitFor();
  await capture(page, "campaigns-sent");
  await pressButton(page, t("campaignDetail.withdraw"));
  await capture(page, "campaigns-withdraw");
  await pressSheetButton(page, t("campaignDetail.withdraw"));
  await getText(page, t("campaignDetail.notes.withdrawn")).waitFor();
  await capture(page, "campaigns-withdrawn");
  await pressButton(page, t("common.back"));
  await getText(page, t("campaign.statuses.withdrawn")).waitFor();
  await capture(page, "campaigns-list");
});

test("campaign editor", async ({ hostel, openApp, capture, t }) => {
  await createGuestWithPushToken(hostel);
  await createGuest(hostel);
  const offer = await createOffer(hostel);
  const page = await openApp(hostel.manager);
  await openCampaignList(page, t);
  await getText(page, t("campaignList.emptyTitle")).waitFor();
  await capture(page, "campaigns-empty");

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
  await getText(page, t("campaign.noLink")).click();
  await capture(page, "campaigns-editor-links");
  await getText(
    page,
    t("campaignEditor.offerLink", { title: offer.title }),
  ).click();
  await hostel.manager.delete(`/offers/${offer.id}`);
  await getText(page, t("common.choose")).waitFor();
  await pressButton(page, t("campaignEditor.schedule"));
  await getText(page, t("errors.CAMPAIGN_LINK_UNAVAILABLE")).waitFor();
  await capture(page, "campaigns-editor-link-error");
  await setOffline(page, true);
  await getText(page, t("campaign.link")).scrollIntoViewIfNeeded();
  await capture(page, "campaigns-editor-offline");
});

test("overdue campaign", async ({ server, hostel, openApp, capture, t }) => {
  const campaign = await createCampaign(hostel, {
    title: "Candombe drums, choripán and a sunset on the rooftop tonight",
    sendAt: "2030-03-14T13:00:00-03:00",
  });
  const page = await openApp(hostel.manager);
  // Sending takes too short a time to capture.
  await page.route("**/campaigns/*", (route) =>
    route.fulfill({ json: { ...campaign, isSending: true } }),
  );
  await openCampaignList(page, t);
  await getText(page, campaign.title).click();
  await getText(page, t("campaignDetail.notes.sending")).waitFor();
  await capture(page, "campaigns-sending");

  await page.unroute("**/campaigns/*");
  await server.advanceTime({ hours: 4 });
  await getButton(page, t("campaignDetail.retry")).waitFor();
  await capture(page, "campaigns-failed");
});
