import { openSettings, pressRow } from "../support/manageSteps.js";
import {
  fillField,
  getText,
  pressButton,
  pressSheetButton,
} from "../support/phone.js";
import { test } from "./fixtures.js";

test("PMS connection", async ({
  server,
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const pms = server.pms.createAccount({
    hostelId: hostel.id,
    apiUrl: server.url,
  });
  const page = await openApp(hostel.manager);
  await openSettings(page, t);
  await captureLoadStates(page, "manage-pms", {
    url: "**/hostels/*/pms",
    open: () => pressRow(page, t("pmsConnection.title")),
  });
  await getText(page, t("pmsConnection.introMessage")).waitFor();
  await capture(page, "manage-pms-disconnected");

  await pressButton(page, t("pmsConnection.connect"));
  await capture(page, "manage-pms-url");
  await fillField(page, t("pmsConnection.url"), "my pms");
  await pressSheetButton(page, t("pmsConnection.submit"));
  await page.getByRole("alert").waitFor();
  await capture(page, "manage-pms-url-invalid");
  await fillField(page, t("pmsConnection.url"), pms.url);
  await pressSheetButton(page, t("pmsConnection.submit"));
  await getText(page, /^whsec_/).waitFor();
  await capture(page, "manage-pms-secret");

  await pressRow(page, t("pmsConnection.change"));
  await capture(page, "manage-pms-change");
  await pressSheetButton(page, t("common.close"));
  await pressRow(page, t("pmsConnection.disconnect"));
  await capture(page, "manage-pms-disconnect");
  await pressSheetButton(page, t("common.cancel"));

  const untestedTitle = getText(page, t("pmsConnection.untestedTitle"));
  await untestedTitle.scrollIntoViewIfNeeded();
  await pressButton(page, t("pmsConnection.test"));
  await untestedTitle.waitFor({ state: "hidden" });
  await capture(page, "manage-pms-test-failed");

  pms.secret = await getText(page, /^whsec_/).textContent();
  await pressButton(page, t("common.back"));
  await pressRow(page, t("pmsConnection.title"));
  await pressButton(page, t("pmsConnection.test"));
  await getText(page, t("pmsConnection.workingTitle")).waitFor();
  await capture(page, "manage-pms-working");
  await pressRow(page, t("pmsConnection.inboundTitle"));
  await capture(page, "manage-pms-address");
});
