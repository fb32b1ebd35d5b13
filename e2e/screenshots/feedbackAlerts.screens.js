import { postDealGrant } from "../../server/test/factories/extras.js";
import {
  createAlert,
  createFollowUpRequest,
} from "../../server/test/factories/feedback.js";
import { createStaff } from "../../server/test/factories/hostels.js";
import {
  createMessage,
  markRead,
} from "../../server/test/factories/messages.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { getResponseBody } from "../../server/test/factories/users.js";
import {
  getButton,
  getText,
  pressButton,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";
import { openManageSection } from "./staffSteps.js";

test("recovery", async ({ demo, openApp, capture, t }) => {
  const { hostel, staff, guests } = demo;
  const page = await openApp(staff);
  await getButton(page, t("alerts.claim")).waitFor();
  await capture(page, "alert-dashboard-open");

  await markRead(
    guests.tom,
    await createMessage(
      staff,
      guests.tom.stay.staffThreadId,
      "So sorry, Tom. The boiler is fixed.",
    ),
  );
  const { items: deals } = await getResponseBody(
    hostel.manager.get("/deals", { hostelId: hostel.id }),
  );
  await postDealGrant(staff, {
    deal: deals.find(({ isPrivate }) => isPrivate),
    guest: guests.tom,
  });
  await pressButton(page, t("alerts.claim"));
  await getButton(page, t("alerts.resolveWithoutFollowUp")).waitFor();
  await capture(page, "alert-guest-timeline");
  await pressButton(page, t("common.back"));
  await getText(page, t("alerts.claimedByYou")).waitFor();
  await capture(page, "alert-dashboard-claimed");
});

test("alert statuses", async ({ hostel, openApp, capture, t }) => {
  const staff = await createStaff(hostel);
  const createNamedGuest = (displayName) =>
    createGuest(hostel, { displayName });
  await createFollowUpRequest(hostel, await createNamedGuest("Yuna Seo"));
  for (const [name, score] of [
    ["Lucas Martin", 2],
    ["Chloé Petit", 5],
  ]) {
    const guest = await createNamedGuest(name);
    const { id } = await createFollowUpRequest(hostel, guest);
    await guest.post(`/alerts/${id}/follow-up-score`, { score });
  }
  const alert = await createAlert(hostel, await createNamedGuest("Tom Becker"));
  await staff.post(`/alerts/${alert.id}/claim`);
  await createAlert(hostel, await createNamedGuest(LONG_NAME));

  const page = await openApp(hostel.manager);
  await getButton(page, t("alerts.openGuest")).waitFor();
  await capture(page, "alert-dashboard-long-name");
  await openManageSection(page, { t, name: "feedback" });
  await getText(page, "Tom Becker").waitFor();
  await capture(page, "feedback-responses-long-name");
  await pressButton(page, t("alerts.title"));
  await getButton(page, t("alerts.openGuest")).scrollIntoViewIfNeeded();
  await capture(page, "alert-list-unresolved");
  await selectOption(page, t("alerts.filters.resolved"));
  await getText(page, t("alerts.followUpPending")).waitFor();
  await capture(page, "alert-list-resolved");
  await selectOption(page, t("alerts.filters.unresolved"));
  await setOffline(page, true);
  await capture(page, "alert-list-offline");
  await setOffline(page, false);
  await getButton(page, t("alerts.claim")).first().click();
  await getButton(page, t("alerts.resolveWithoutFollowUp")).waitFor();
  await capture(page, "alert-guest-long-name");
});

test("responses", async ({ demo, openApp, capture, captureLoadStates, t }) => {
  const page = await openApp(demo.staff);
  await captureLoadStates(page, "feedback-responses", {
    url: "**/feedback?*",
    open: () => openManageSection(page, { t, name: "feedback" }),
  });
  await getText(page, "Lucas Martin").waitFor();
  await capture(page, "feedback-responses");
  await captureLoadStates(page, "feedback-response-detail", {
    url: "**/feedback/*",
    open: () => getText(page, "Tom Becker").click(),
  });
  await getText(page, t("feedbackResponses.skipped")).waitFor();
  await capture(page, "feedback-response-detail");
});

test("no responses", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await openManageSection(page, { t, name: "feedback" });
  await getText(page, t("feedbackResponses.emptyMessage")).waitFor();
  await capture(page, "feedback-responses-empty");
  await captureLoadStates(page, "alert-list", {
    url: "**/alerts?*filter=*",
    open: () => pressButton(page, t("alerts.title")),
  });
  await getText(page, t("alerts.emptyMessage")).waitFor();
  await capture(page, "alert-list-empty");

  await page.route("**/alerts?*", (route) => route.abort());
  await page.reload();
  await getText(page, t("alerts.loadFailed")).waitFor();
  await capture(page, "alert-dashboard-error");
});
