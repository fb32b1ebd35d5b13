import { createConfirmedCheckIn } from "../server/test/factories/checkIns.js";
import { createHostel } from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import { createUser, generateEmail } from "../server/test/factories/users.js";
import { readStoredText } from "./support/arrivalSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getText,
  listOpenedUrls,
  pressButton,
  pressSheetButton,
  setOffline,
} from "./support/phone.js";

async function openSignIn(openApp) {
  const page = await openApp();
  await pressButton(page, "Skip");
  return page;
}

async function signInAtProvider(
  page,
  { providerName, email, isVerified = true },
) {
  await pressButton(page, `Continue with ${providerName}`);
  await fillField(page, "Provider account", email);
  await page.getByLabel("Email is verified").setChecked(isVerified);
  await pressButton(page, "Authorize");
}

async function deleteAccountInApp(page) {
  await pressButton(page, "Profile");
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete my account");
  await pressSheetButton(page, "Delete for good");
}

async function getSessionStatus(user) {
  const response = await user.get("/me");
  return response.status;
}

const readQueuedDeletions = (page) =>
  page.evaluate(() =>
    sessionStorage.getItem("secureStorage:persist:accountDeletion"),
  );

test("a new user signs in with Apple and lands on Join Stay", async ({
  openApp,
}) => {
  const page = await openSignIn(openApp);

  await signInAtProvider(page, {
    providerName: "Apple",
    email: generateEmail(),
  });
  await fillField(page, "Your name", "Ana");
  await pressButton(page, "Continue");

  await expect(getText(page, "Find your booking")).toBeVisible();
});

test("a guest signs in with Google and finds their stay", async ({
  hostel,
  openApp,
}) => {
  const { email } = await createGuest(hostel);
  const page = await openSignIn(openApp);

  await signInAtProvider(page, { providerName: "Google", email });

  await expect(getText(page, "Seaside Hostel")).toBeVisible();
});

test("an unverified address needs the email code only the first time", async ({
  server,
  openApp,
}) => {
  const { email } = await createUser(server);
  const account = { providerName: "Google", email, isVerified: false };
  const page = await openSignIn(openApp);
  await signInAtProvider(page, account);
  await getText(page, "Check your email").waitFor();
  await fillField(page, "Six-digit code", server.smtp.getLatestCode(email));
  await pressButton(page, "Profile");
  await pressButton(page, "Sign out");
  await pressSheetButton(page, "Sign out");

  await signInAtProvider(page, account);

  await expect(getText(page, "Find your booking")).toBeVisible();
});

test("Sign in opens the configured terms", async ({ openApp }) => {
  const page = await openSignIn(openApp);

  await pressButton(page, "Terms");

  await expect
    .poll(() => listOpenedUrls(page))
    .toEqual(["https://topbunk.example/terms"]);
});

test("Sign in keeps its providers and terms after a restart with no connection", async ({
  openApp,
}) => {
  const page = await openApp();
  await expect
    .poll(() => readStoredText(page))
    .toContain("topbunk.example/terms");
  await setOffline(page, true);

  await page.reload();

  await pressButton(page, "Skip");
  await expect(getButton(page, "Continue with Apple")).toBeDisabled();
  await expect(getButton(page, "Terms")).toBeVisible();
});

test("Privacy opens the hostel's contact address and the policy", async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server, {
    contactEmail: "desk@hostel.example",
  });
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, "Profile");
  await pressButton(page, "Privacy and blocked people");

  await pressButton(page, /Email Seaside Hostel/);
  await pressButton(page, "Privacy Policy");

  await expect
    .poll(() => listOpenedUrls(page))
    .toEqual(["mailto:desk@hostel.example", "https://topbunk.example/privacy"]);
});

for (const [rowTitle, expectedHeading] of [
  ["Orders", "Orders"],
  ["Deals", "Deals"],
  ["Notifications", "Notification settings"],
]) {
  test(`Profile opens ${rowTitle} without a stay`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await createUser(server));
    await pressButton(page, "Profile");

    await pressButton(page, rowTitle);

    await expect(
      page.getByRole("heading", { name: expectedHeading }).first(),
    ).toBeVisible();
  });
}

test("a guest deletes their account", async ({ hostel, openApp }) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);

  await deleteAccountInApp(page);

  await expect(getText(page, "Your account is deleted")).toBeVisible();
  await expect(getButton(page, "Continue with Apple")).toBeVisible();
  expect(await getSessionStatus(guest)).toBe(401);
});

test("a deletion requested offline clears the phone at once", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createConfirmedCheckIn(hostel, guest);
  const personalData = new RegExp(`Lopez|${guest.email}|${guest.id}`);
  const page = await openApp(guest);
  await expect.poll(() => readStoredText(page)).toContain(guest.email);
  await setOffline(page, true);

  await deleteAccountInApp(page);

  await expect.poll(() => readStoredText(page)).not.toMatch(personalData);
});

test("a deletion requested offline completes after a restart and the reconnect", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await getText(page, "Seaside Hostel").waitFor();
  await setOffline(page, true);
  await deleteAccountInApp(page);
  await expect.poll(() => readStoredText(page)).not.toContain(guest.id);
  await expect.poll(() => readQueuedDeletions(page)).toContain(guest.token);
  await page.reload();
  await getText(page, "Deletion is waiting to be sent").waitFor();
  expect(await getSessionStatus(guest)).toBe(200);

  await setOffline(page, false);

  await expect(getText(page, "Your account is deleted")).toBeVisible();
  expect(await getSessionStatus(guest)).toBe(401);
});

test("the last manager is refused and stays signed in", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager);

  await deleteAccountInApp(page);

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText(
    "You're a hostel's only manager.",
  );
});

test("the web page deletes an account by email code", async ({
  server,
  page,
}) => {
  const user = await createUser(server);
  await page.goto(`${server.url}/delete-account`);

  await fillField(page, "The email you sign in with", user.email);
  await pressButton(page, "Send me a code");
  await getText(page, "Check your email").waitFor();
  await fillField(
    page,
    "Six-digit code",
    server.smtp.getLatestCode(user.email),
  );
  await pressButton(page, "Delete my account");

  await expect(getText(page, "Your account is deleted")).toBeVisible();
  expect(await getSessionStatus(user)).toBe(401);
});
