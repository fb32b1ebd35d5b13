import {
  createActivity,
  joinActivity,
} from "../server/test/factories/activities.js";
import { createSentCampaign } from "../server/test/factories/campaigns.js";
import {
  createDeal,
  createOffer,
  createPaidOrder,
  postDealGrant,
} from "../server/test/factories/extras.js";
import {
  createAlert,
  createFollowUpRequest,
} from "../server/test/factories/feedback.js";
import {
  createCommunityGuest,
  createMessage,
  reportMessage,
} from "../server/test/factories/messages.js";
import { createRequest } from "../server/test/factories/requests.js";
import { createGuest, joinBooking } from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import { launchFromReminder } from "./support/notificationSteps.js";
import { getButton, getText, pressButton } from "./support/phone.js";

async function openNewestNotification(page) {
  await pressButton(page, /^Open notifications/);
  await getButton(page, /^Unread/)
    .first()
    .click();
}

test("a companion joining opens Home", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  await joinBooking(hostel, guest.stay.booking);
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(getButton(page, "House guide")).toBeVisible();
});

test("a payment opens its receipt", async ({ server, hostel, openApp }) => {
  const guest = await createGuest(hostel);
  await createPaidOrder(server, { guest, offer: await createOffer(hostel) });
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(getButton(page, "Invite other guests")).toBeVisible();
});

test("a granted deal opens the guest's deals", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  const deal = await createDeal(hostel, { isPrivate: true });
  await postDealGrant(hostel.manager, { deal, guest });
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(page.getByRole("heading", { name: "My deals" })).toBeVisible();
});

test("a reply opens its request", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  const request = await createRequest(guest);
  await createMessage(hostel.manager, request.threadId, "On my way");
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(getButton(page, "On my way")).toBeVisible();
});

test("a staff message opens the guest's chat", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  await createMessage(hostel.manager, guest.stay.staffThreadId, "Welcome");
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(getButton(page, "Welcome")).toBeVisible();
});

test("a cancellation opens its activity", async ({ hostel, openApp }) => {
  const creator = await createCommunityGuest(hostel);
  const member = await createCommunityGuest(hostel);
  const activity = await createActivity(creator);
  await joinActivity(member, activity);
  await creator.post(`/activities/${activity.id}/cancel`);
  const page = await openApp(member);

  await openNewestNotification(page);

  await expect(
    getText(page, "The host cancelled this activity."),
  ).toBeVisible();
});

test("a follow-up request opens its form", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  await createFollowUpRequest(hostel, guest);
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(
    page.getByRole("heading", { name: "Is it better now?" }),
  ).toBeVisible();
});

test("a feedback reminder opens its form", async ({ hostel, openApp }) => {
  const page = await openApp(await createGuest(hostel));

  await launchFromReminder(page, "feedback");

  await expect(
    page.getByRole("heading", { name: "How's your stay so far?" }),
  ).toBeVisible();
});

test("a campaign without a link opens the announcements", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createSentCampaign(hostel);
  const page = await openApp(guest);

  await openNewestNotification(page);

  await expect(
    page.getByRole("heading", { name: "Hostel news" }),
  ).toBeVisible();
});

test("a new request opens for staff", async ({ hostel, openApp }) => {
  await createRequest(await createGuest(hostel));
  const page = await openApp(hostel.manager);

  await openNewestNotification(page);

  await expect(getButton(page, "Claim: Ana Lopez")).toBeVisible();
});

test("a guest's message opens their chat for staff", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createMessage(guest, guest.stay.staffThreadId, "Is the bar open?");
  const page = await openApp(hostel.manager);

  await openNewestNotification(page);

  await expect(getButton(page, "Is the bar open?")).toBeVisible();
});

test("a report opens the report queue", async ({ hostel, openApp }) => {
  const message = await createMessage(
    await createCommunityGuest(hostel),
    hostel.id,
  );
  await reportMessage(await createGuest(hostel), message.id);
  const page = await openApp(hostel.manager);

  await openNewestNotification(page);

  await expect(getButton(page, "Hide message")).toBeVisible();
});

test("an alert opens its guest", async ({ hostel, openApp }) => {
  await createAlert(hostel, await createGuest(hostel));
  const page = await openApp(hostel.manager);

  await openNewestNotification(page);

  await expect(page.getByRole("heading", { name: "This stay" })).toBeVisible();
});
