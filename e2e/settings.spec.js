import { createStaff } from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import {
  generateEmail,
  getResponseBody,
} from "../server/test/factories/users.js";
import { expect, test } from "./support/fixtures.js";
import { openSetting, pressRow } from "./support/manageSteps.js";
import {
  fillField,
  getButton,
  getField,
  getText,
  listOpenedUrls,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "./support/phone.js";

async function saveHostel(page, hostel) {
  await pressButton(page, "Save");
  await page.getByRole("heading", { name: "Settings" }).waitFor();
  return getResponseBody(hostel.manager.get(`/hostels/${hostel.id}`));
}

test("a new hostel's Dashboard leads its manager to the first step", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager);

  await pressButton(page, "Continue");

  await expect(getText(page, "Hostel profile")).toBeVisible();
});

test("completing a step advances the checklist", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager);
  await openTab(page, "Manage");
  await pressButton(page, "Continue");

  await fillField(page, "Address", "Rambla 1");
  await pressButton(page, "Save");

  await expect(getText(page, "Next: Bring in your bookings")).toBeVisible();
});

test("a skipped step is listed as skipped", async ({ hostel, openApp }) => {
  const page = await openApp(hostel.manager);
  await openTab(page, "Manage");
  await pressRow(page, "Get ready for guests");

  await pressButton(page, "Skip: Complete your profile");

  await expect(getButton(page, /^Complete your profile/)).toContainText(
    "Skipped",
  );
});

test("a new hostel name reaches a guest's open Home", async ({
  hostel,
  openApp,
}) => {
  const guestPage = await openApp(await createGuest(hostel));
  const page = await openApp(hostel.manager);
  await openSetting(page, "Hostel profile");

  await fillField(page, "Hostel name", "Dune Hostel");
  await pressButton(page, "Save");

  await expect(getText(guestPage, "Dune Hostel")).toBeVisible();
});

test("the time zone is found by its country", async ({ hostel, openApp }) => {
  const page = await openApp(hostel.manager);
  await openSetting(page, "Hostel profile");

  await page.getByLabel(/^Time zone/).click();
  await page.getByRole("searchbox").fill("japan");
  await getText(page, "Tokyo").click();

  expect((await saveHostel(page, hostel)).timezone).toBe("Asia/Tokyo");
});

test("the phone's currency is suggested after the current one", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager, { locale: "en-NZ" });
  await openSetting(page, "Hostel profile");

  await pressButton(page, /^Currency/);
  await page.getByRole("dialog").getByRole("radio").nth(1).click();

  expect((await saveHostel(page, hostel)).currency).toBe("NZD");
});

test("house guide sections are saved in their new order", async ({
  hostel,
  openApp,
}) => {
  await hostel.manager.patch(`/hostels/${hostel.id}`, {
    houseGuideSections: [{ title: "Lockers", body: "One per bed." }],
  });
  const page = await openApp(hostel.manager);
  await openSetting(page, "Wi-Fi and house guide");

  await pressButton(page, "Add a topic");
  await getField(page, "Title").nth(1).fill("Breakfast");
  await getField(page, "Text").nth(1).fill("From 08:00.");
  await pressButton(page, "Move topic 2 up");

  expect((await saveHostel(page, hostel)).houseGuideSections).toEqual([
    { title: "Breakfast", body: "From 08:00." },
    { title: "Lockers", body: "One per bed." },
  ]);
});

test("a confirmed removal deletes only that house guide section", async ({
  hostel,
  openApp,
}) => {
  await hostel.manager.patch(`/hostels/${hostel.id}`, {
    houseGuideSections: [
      { title: "Lockers", body: "One per bed." },
      { title: "Breakfast", body: "From 08:00." },
    ],
  });
  const page = await openApp(hostel.manager);
  await openSetting(page, "Wi-Fi and house guide");

  await pressButton(page, "Remove topic 1");
  await pressSheetButton(page, "Remove topic");

  expect((await saveHostel(page, hostel)).houseGuideSections).toEqual([
    { title: "Breakfast", body: "From 08:00." },
  ]);
});

test("discarding a restored draft shows the saved value", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager);
  await openSetting(page, "Wi-Fi and house guide");
  await fillField(page, "Wi-Fi network", "Seaside");
  await pressButton(page, "Back");
  await pressRow(page, "Wi-Fi and house guide");

  await pressButton(page, "Discard");

  await expect(getField(page, "Wi-Fi network")).toHaveValue("");
});

test("saving keeps a field that a colleague changed meanwhile", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager);
  await openSetting(page, "Wi-Fi and house guide");
  await fillField(page, "Wi-Fi network", "Seaside");

  await hostel.manager.patch(`/hostels/${hostel.id}`, {
    wifiPassword: "new-password",
  });

  expect(await saveHostel(page, hostel)).toMatchObject({
    wifiName: "Seaside",
    wifiPassword: "new-password",
  });
});

test("a review link typed without its scheme is saved as HTTPS", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(hostel.manager);
  await openSetting(page, "Review site");

  await fillField(page, "Link to your review page", "reviews.example/seaside");

  expect((await saveHostel(page, hostel)).reviewUrl).toBe(
    "https://reviews.example/seaside",
  );
});

test("the secret on screen passes the PMS connection test", async ({
  server,
  hostel,
  openApp,
}) => {
  const pms = server.pms.createAccount({
    hostelId: hostel.id,
    apiUrl: server.url,
  });
  const page = await openApp(hostel.manager);
  await openSetting(page, "PMS connection");
  await pressButton(page, "Connect your PMS");
  await fillField(page, "PMS address", pms.url);
  await pressSheetButton(page, "Save and show secret");

  pms.secret = await getText(page, /^whsec_/).textContent();
  await pressButton(page, "Test connection");

  await expect(getText(page, "Connected and working")).toBeVisible();
});

test("a revoked invite leaves the list", async ({ hostel, openApp }) => {
  const page = await openApp(hostel.manager);
  await openSetting(page, "Team");
  await pressButton(page, "Invite someone");
  await fillField(page, "Their email", generateEmail());
  await pressButton(page, "Send invite");

  await pressButton(page, "Revoke");
  await pressSheetButton(page, "Revoke");

  await expect(getText(page, /^None waiting/)).toBeVisible();
});

test("a promotion adds Settings to the member's open Manage tab", async ({
  hostel,
  openApp,
}) => {
  const staffPage = await openApp(await createStaff(hostel));
  await openTab(staffPage, "Manage");
  const page = await openApp(hostel.manager);
  await openSetting(page, "Team");

  await pressRow(page, "Mia Torres");
  await selectOption(page, /^Manager/);
  await pressSheetButton(page, "Save");

  await expect(getButton(staffPage, /^Settings/)).toBeVisible();
});

test("a removed member's open app leaves staff mode", async ({
  hostel,
  openApp,
}) => {
  const staffPage = await openApp(await createStaff(hostel));
  await openTab(staffPage, "Manage");
  const page = await openApp(hostel.manager);
  await openSetting(page, "Team");

  await pressButton(page, "Remove Mia Torres");
  await pressSheetButton(page, "Remove from team");

  await expect(getText(staffPage, "Find your booking")).toBeVisible();
});

test("the poster opens in the chosen language", async ({ hostel, openApp }) => {
  const page = await openApp(hostel.manager);
  await openSetting(page, "QR poster");
  await selectOption(page, "Español");

  await pressButton(page, "Open to print");
  await expect.poll(() => listOpenedUrls(page)).toHaveLength(1);
  const [posterUrl] = await listOpenedUrls(page);
  await page.goto(posterUrl);

  await expect(getText(page, "Escanea este código")).toBeVisible();
});
