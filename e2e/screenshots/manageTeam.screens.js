import { createStaff } from "../../server/test/factories/hostels.js";
import { openSettings, pressRow } from "../support/manageSteps.js";
import {
  fillField,
  getText,
  pressButton,
  pressSheetButton,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

const LONG_NAME = "Maria Fernanda de los Santos Albuquerque";
const LONG_EMAIL =
  "maximiliane.schwarzenberger-lindqvist@reception.example.com";

test("team", async ({
  server,
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const createInvite = (email) =>
    hostel.manager.post("/invites", {
      hostelId: hostel.id,
      email,
      role: "staff",
    });
  await createStaff(hostel, { displayName: LONG_NAME });
  await createInvite(LONG_EMAIL);
  await server.advanceTime({ days: 8 });
  await createInvite("bruno@example.com");

  const page = await openApp(hostel.manager);
  await openSettings(page, t);
  await captureLoadStates(page, "manage-team", {
    url: "**/team-members?*",
    open: () => pressRow(page, t("team.title")),
  });
  await getText(page, "bruno@example.com").waitFor();
  await capture(page, "manage-team");

  await getText(page, LONG_NAME).click();
  await capture(page, "manage-team-role");
  await pressSheetButton(page, t("common.close"));
  await pressButton(page, t("team.remove.label", { name: LONG_NAME }));
  await capture(page, "manage-team-remove");
  await pressSheetButton(page, t("common.cancel"));
  await pressButton(page, t("team.leave.label"));
  await pressSheetButton(page, t("team.leave.confirm"));
  await getText(page, t("errors.LAST_MANAGER")).waitFor();
  await capture(page, "manage-team-last-manager");
  await pressSheetButton(page, t("common.cancel"));

  const revokeButton = page
    .getByRole("button", { name: t("team.revoke") })
    .last();
  await revokeButton.scrollIntoViewIfNeeded();
  await capture(page, "manage-team-invites");
  await revokeButton.click();
  await capture(page, "manage-team-revoke");
});

test("first invite", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openSettings(page, t);
  await pressRow(page, t("team.title"));
  await getText(page, t("team.noInvites")).waitFor();
  await capture(page, "manage-team-empty");

  await pressButton(page, t("team.invite"));
  await fillField(page, t("team.email"), "bruno");
  await pressButton(page, t("team.sendInvite"));
  await page.getByRole("alert").waitFor();
  await capture(page, "manage-team-invite-invalid");
  await fillField(page, t("team.email"), "bruno@example.com");
  await setOffline(page, true);
  await capture(page, "manage-team-invite-offline");
});
