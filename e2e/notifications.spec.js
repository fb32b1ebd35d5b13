import { randomUUID } from "node:crypto";
import {
  createCampaign,
  createGuestWithPushToken,
} from "../server/test/factories/campaigns.js";
import {
  createConfirmedCheckIn,
  createSubmittedCheckIn,
} from "../server/test/factories/checkIns.js";
import { createStaff } from "../server/test/factories/hostels.js";
import { createMessage } from "../server/test/factories/messages.js";
import { createBooking, createGuest } from "../server/test/factories/stays.js";
import { createUser } from "../server/test/factories/users.js";
import { submitJoinForm } from "./support/arrivalSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  getSystemBanner,
  launchFromNotification,
  listDisplayedTitles,
  listScheduledTitles,
  PERMISSION_DENIED,
  PERMISSION_UNDETERMINED,
  SHOW_BANNERS,
} from "./support/notificationSteps.js";
import {
  getButton,
  getText,
  pressButton,
  setOffline,
} from "./support/phone.js";

const getAccount = async (user) => (await user.get("/me")).body.user;

const expectDisplayedTitles = (page, titles) =>
  expect.poll(() => listDisplayedTitles(page)).toEqual(titles);

test("a guest is asked for permission after joining, and can decline hostel news", async ({
  server,
  hostel,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, PERMISSION_UNDETERMINED);
  await submitJoinForm(page, await createBooking(hostel));

  await page.getByRole("switch", { name: "Hostel news and offers" }).click();
  await pressButton(page, "Turn on notifications");

  await expect(getButton(page, "Open notifications")).toBeVisible();
  await expect
    .poll(() => getAccount(user))
    .toMatchObject({ pushToken: expect.any(String), campaignsEnabled: false });
});

test("staff who skip the permission screen can turn notifications on from the banner", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager, PERMISSION_UNDETERMINED);

  await pressButton(page, "Not now");
  await pressButton(page, "Turn on");

  await expect
    .poll(() => getAccount(hostel.manager))
    .toMatchObject({ pushToken: expect.any(String) });
});

test("a failed registration of the push token is retried", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager, PERMISSION_UNDETERMINED);
  await page.route("**/me", (route) =>
    route.request().method() === "PATCH"
      ? route.fulfill({ status: 500, json: { code: "INTERNAL_ERROR" } })
      : route.fallback(),
  );
  await Promise.all([
    page.waitForResponse((response) => response.status() === 500),
    pressButton(page, "Turn on notifications"),
  ]);
  await page.unroute("**/me");

  await page.clock.fastForward(10_000);

  await expect
    .poll(() => getAccount(hostel.manager))
    .toMatchObject({ pushToken: expect.any(String) });
});

test("the denied banner goes once permission is given in the settings", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager, PERMISSION_DENIED);
  const banner = getText(
    page,
    "Notifications are off, so you may miss alerts.",
  );
  await expect(banner).toBeVisible();

  await pressButton(page, "Settings");

  await expect(banner).toBeHidden();
});

test("a notification sent while the phone was disconnected shows once afterwards", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuestWithPushToken(hostel);
  const page = await openApp(guest);
  await getButton(page, "Open notifications").waitFor();
  await setOffline(page, true);
  await createConfirmedCheckIn(hostel, guest);

  await setOffline(page, false);
  await expectDisplayedTitles(page, ["You're checked in"]);
  await Promise.all([
    page.waitForResponse("**/notifications/missed"),
    page.reload(),
  ]);
  await createCampaign(hostel, { title: "Later notification" });

  await expectDisplayedTitles(page, [
    "You're checked in",
    "Later notification",
  ]);
});

test("a tap opens its screen from a cold start", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuestWithPushToken(hostel);
  await createConfirmedCheckIn(hostel, guest);
  const page = await openApp(guest);
  await expectDisplayedTitles(page, ["You're checked in"]);

  await launchFromNotification(page);

  await expect(
    page.getByRole("img", { name: "Desk pass QR code" }),
  ).toBeVisible();
});

test("a tap on a staff notification leaves guest mode", async ({
  hostel,
  openApp,
}) => {
  const { email } = await createGuest(hostel);
  const staff = await createStaff(hostel, { email, pushToken: randomUUID() });
  const page = await openApp(staff, SHOW_BANNERS);
  await page.getByRole("tab", { name: "Home" }).waitFor();
  await createSubmittedCheckIn(await createGuest(hostel));

  await getSystemBanner(page, "New check-in").click();

  await expect(getText(page, "XDB482913")).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
});

test("a row of the in-app list switches to its stay and becomes read", async ({
  hostel,
  openApp,
}) => {
  const { email } = await createGuest(hostel);
  const guest = await createGuest(hostel, {
    email,
    booking: { arrival: "2030-03-17", departure: "2030-03-19" },
  });
  await createConfirmedCheckIn(hostel, guest);
  const page = await openApp(guest);

  await pressButton(page, "Open notifications, 1 unread");
  await pressButton(page, /Unread · You're checked in/);

  await expect(
    page.getByRole("img", { name: "Desk pass QR code" }),
  ).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, "Open notifications")).toBeVisible();
});

test("nobody is notified of the thread that they have open", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuestWithPushToken(hostel);
  const page = await openApp(guest, SHOW_BANNERS);
  await createMessage(hostel.manager, guest.stay.staffThreadId, "Welcome!");
  await getSystemBanner(page, "").click();
  await getButton(page, "Welcome!").waitFor();

  await createMessage(
    hostel.manager,
    guest.stay.staffThreadId,
    "Need a towel?",
  );
  await getButton(page, "Need a towel?").waitFor();
  await createCampaign(hostel, { title: "Later notification" });

  await expectDisplayedTitles(page, [expect.any(String), "Later notification"]);
});

test("a kind that is switched off is not displayed", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuestWithPushToken(hostel);
  const page = await openApp(guest);
  await pressButton(page, "Open notifications");
  await pressButton(page, "Notification settings");

  await Promise.all([
    page.waitForResponse("**/notification-preferences/stay"),
    page.getByRole("switch", { name: "Your stay" }).click(),
  ]);
  await createConfirmedCheckIn(hostel, guest);
  await createCampaign(hostel, { title: "Later notification" });

  await expectDisplayedTitles(page, ["Later notification"]);
});

test("reminders are scheduled on the phone until the session ends", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuestWithPushToken(hostel);
  const page = await openApp(guest);
  await expect
    .poll(() => listScheduledTitles(page))
    .toEqual(["How is your stay so far?", "How was your stay?"]);

  await guest.delete("/auth/session");

  await expect.poll(() => listScheduledTitles(page)).toEqual([]);
});
