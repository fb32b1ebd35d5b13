import {
  createCampaign,
  createGuestWithPushToken,
  listPushedTokens,
} from "../server/test/factories/campaigns.js";
import { createOffer } from "../server/test/factories/extras.js";
import { createGuest } from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import { getSystemBanner, SHOW_BANNERS } from "./support/notificationSteps.js";
import {
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "./support/phone.js";

const TITLE = "Rooftop barbecue tonight";
const SEND_AT = "2030-03-14T17:00:00-03:00";

async function openCampaignList(page) {
  await openTab(page, "Manage");
  await pressButton(page, /^Campaigns/);
}

async function openCampaign(page) {
  await openCampaignList(page);
  await pressButton(page, new RegExp(TITLE));
}

async function writeCampaign(page) {
  await openCampaignList(page);
  await pressButton(page, "New campaign");
  await fillField(page, "Title", TITLE);
  await fillField(page, "Message", "Come up at 19:00.");
  await selectOption(page, "Arriving today");
}

async function scheduleCampaign(page, time) {
  await selectOption(page, "Schedule");
  await fillField(page, "Hostel time", time);
  await pressButton(page, "Schedule campaign");
}

test("acceptance 10: a scheduled campaign reaches only today's arrivals with a token", async ({
  server,
  hostel,
  openApp,
}) => {
  const arrivingGuest = await createGuestWithPushToken(hostel);
  await createGuest(hostel);
  await createGuestWithPushToken(hostel, {
    booking: { arrival: "2030-03-15" },
  });
  const guestPage = await openApp(arrivingGuest, SHOW_BANNERS);
  const page = await openApp(hostel.manager, { timezoneId: "Asia/Tokyo" });
  await writeCampaign(page);
  await expect(
    getText(page, "Right now: 1 guest, 1 more can't be reached"),
  ).toBeVisible();
  await scheduleCampaign(page, "1700");
  await expect(getText(page, "Scheduled")).toBeVisible();

  await server.setTime(SEND_AT);

  await expect(getSystemBanner(guestPage, TITLE)).toBeVisible();
  await expect(page.getByLabel("Sent: 1")).toBeVisible();
  await expect(page.getByLabel("Skipped: 1")).toBeVisible();
  const { body } = await hostel.manager.get("/campaigns", {
    hostelId: hostel.id,
  });
  expect(body.items).toMatchObject([
    { sendAt: "2030-03-14T20:00:00.000Z", recipientCount: 1 },
  ]);
  expect(listPushedTokens(server, body.items[0])).toEqual([
    arrivingGuest.pushToken,
  ]);
});

test("a campaign that is sent now opens its linked offer", async ({
  hostel,
  openApp,
}) => {
  await createOffer(hostel, {
    title: "Barbecue ticket",
    body: "Includes a drink.",
  });
  const guestPage = await openApp(
    await createGuestWithPushToken(hostel),
    SHOW_BANNERS,
  );
  const page = await openApp(hostel.manager);
  await writeCampaign(page);
  await page.getByLabel("A tap opens: Hostel news").click();
  await getText(page, "Extra: Barbecue ticket").click();

  await pressButton(page, "Send now");
  await pressSheetButton(page, "Send now");
  await getSystemBanner(guestPage, TITLE).click();

  await expect(getText(guestPage, "Includes a drink.")).toBeVisible();
});

test("a sent campaign appears on Home", async ({ hostel, openApp }) => {
  const page = await openApp(await createGuest(hostel));
  await page.getByRole("tab", { name: "Home" }).waitFor();

  await createCampaign(hostel, { title: TITLE });

  await expect(getText(page, TITLE)).toBeVisible();
});

test("a withdrawn campaign leaves Home", async ({ hostel, openApp }) => {
  const guestPage = await openApp(await createGuest(hostel));
  await createCampaign(hostel, { title: TITLE });
  await getText(guestPage, TITLE).waitFor();
  const page = await openApp(hostel.manager);
  await openCampaign(page);

  await pressButton(page, "Withdraw");
  await pressSheetButton(page, "Withdraw");

  await expect(getText(guestPage, TITLE)).toBeHidden();
});

test("a time that has passed is refused", async ({ hostel, openApp }) => {
  const page = await openApp(hostel.manager);
  await writeCampaign(page);

  await scheduleCampaign(page, "1100");

  await expect(getText(page, "Pick a time that hasn't passed.")).toBeVisible();
});

test("a manager edits a scheduled campaign", async ({ hostel, openApp }) => {
  await createCampaign(hostel, { title: TITLE, sendAt: SEND_AT });
  const page = await openApp(hostel.manager);
  await openCampaign(page);

  await pressButton(page, "Edit campaign");
  await scheduleCampaign(page, "1830");

  await expect(getText(page, "Today, 18:30")).toBeVisible();
});

test("a manager cancels a scheduled campaign", async ({ hostel, openApp }) => {
  await createCampaign(hostel, { title: TITLE, sendAt: SEND_AT });
  const page = await openApp(hostel.manager);
  await openCampaign(page);

  await pressButton(page, "Cancel campaign");
  await pressSheetButton(page, "Cancel campaign");

  await expect(getText(page, "No campaigns yet")).toBeVisible();
});

test("a manager retries a failed campaign", async ({
  server,
  hostel,
  openApp,
}) => {
  await createGuestWithPushToken(hostel);
  await createCampaign(hostel, { title: TITLE, sendAt: SEND_AT });
  await server.setTime("2030-03-14T20:00:00-03:00");
  const page = await openApp(hostel.manager);
  await openCampaign(page);

  await pressButton(page, "Retry now");

  await expect(page.getByLabel("Sent: 1")).toBeVisible();
});
