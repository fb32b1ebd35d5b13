import { createDeal } from "../../server/test/factories/extras.js";
import { createHostel } from "../../server/test/factories/hostels.js";
import {
  createBooking,
  createGuest,
  setBookingStatus,
} from "../../server/test/factories/stays.js";
import { createUser } from "../../server/test/factories/users.js";
import {
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";

const EMAIL = "ana.lopez@example.com";

test("stays, modes and language", async ({ server, openApp, capture, t }) => {
  const hostel = await createHostel(server, {
    manager: { email: "marta@example.com" },
  });
  const page = await openApp(hostel.manager);
  await pressButton(page, t("profile.title"));
  await capture(page, "account-profile-staff");
  await getText(page, t("language.title")).click();
  await capture(page, "account-language");
  await pressButton(page, t("common.back"));
  await getText(page, t("stayList.title")).click();
  await capture(page, "account-stays-empty");

  const otherHostel = await createHostel(server, { name: LONG_NAME });
  const cancelledBooking = await createBooking(otherHostel, {
    arrival: "2030-03-30",
    departure: "2030-04-02",
  });
  for (const { reference, surname } of [
    await createBooking(hostel),
    cancelledBooking,
  ]) {
    await hostel.manager.post("/stays/join", { reference, surname });
  }
  await setBookingStatus(otherHostel, cancelledBooking.id, "cancelled");
  const guestPage = await openApp(hostel.manager);
  await pressButton(guestPage, t("profile.title"));
  await getText(guestPage, t("stayList.title")).click();
  await capture(guestPage, "account-stays");
});

test("long profile name", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(
    await createGuest(hostel, {
      displayName: LONG_NAME,
      email: "maximilian.wolfeschlegelsteinhausen@example.com",
    }),
  );
  await pressButton(page, t("profile.title"));
  await capture(page, "account-profile-long-name");
  await pressButton(page, t("profile.editName"));
  await capture(page, "account-name-sheet");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("profile.signOut"));
  await capture(page, "account-sign-out");
});

test("privacy and deletion", async ({ server, openApp, capture, t }) => {
  const hostel = await createHostel(server, {
    name: "Harbour House",
    contactEmail: "hello@harbourhouse.example",
  });
  const guest = await createGuest(hostel, { email: EMAIL });
  const blockedGuest = await createGuest(hostel, {
    displayName: "Max Hartmann",
  });
  await guest.put(`/me/blocks/${blockedGuest.id}`);
  await createDeal(hostel);
  const page = await openApp(guest);
  await pressButton(page, t("profile.title"));
  await capture(page, "account-profile");
  await pressButton(page, t("profile.privacy"));
  await getButton(page, t("legal.terms")).waitFor();
  await capture(page, "account-privacy");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("deleteAccount.title"));
  await capture(page, "account-delete");
  await setOffline(page, true);
  await pressButton(page, t("deleteAccount.submit"));
  await capture(page, "account-delete-confirm-offline");
  await pressSheetButton(page, t("deleteAccount.confirm"));
  await getText(page, t("deletionStatus.queued.title")).waitFor();
  await capture(page, "account-delete-queued");
  await setOffline(page, false);
  await getText(page, t("deletionStatus.deleted.title")).waitFor();
  await getButton(page, t("signIn.providers.apple")).waitFor();
  await capture(page, "account-deleted");
});

test("deletion by the last manager", async ({
  server,
  openApp,
  capture,
  t,
}) => {
  const hostel = await createHostel(server, {
    manager: { email: "marta@example.com" },
  });
  const page = await openApp(hostel.manager);
  await pressButton(page, t("profile.title"));
  await pressButton(page, t("deleteAccount.title"));
  await pressButton(page, t("deleteAccount.submit"));
  await pressSheetButton(page, t("deleteAccount.confirm"));
  await getText(page, t("errors.LAST_MANAGER_DELETION")).waitFor();
  await capture(page, "account-delete-last-manager");
  await setOffline(page, true);
  await pressSheetButton(page, t("deleteAccount.confirm"));
  await getText(page, t("deletionStatus.queued.title")).waitFor();
  await setOffline(page, false);
  await getText(page, t("deletionStatus.lastManager.title")).waitFor();
  await capture(page, "account-not-deleted");
});

test("deletion web page", async ({ server, page, capture }) => {
  await createUser(server, { email: EMAIL });

  async function submitField(text) {
    await page.getByRole("textbox").fill(text);
    await Promise.all([
      page.waitForEvent("load"),
      page.getByRole("button").click(),
    ]);
  }

  await page.goto(`${server.url}/delete-account`);
  await capture(page, "deletion-page-email");
  await submitField(EMAIL);
  await submitField("482");
  await capture(page, "deletion-page-code-error");
  await submitField(server.smtp.getLatestCode(EMAIL));
  await capture(page, "deletion-page-done");
});
