import { postDealGrant } from "../../server/test/factories/extras.js";
import {
  createAlert,
  createFeedback,
  listAlerts,
} from "../../server/test/factories/feedback.js";
import {
  createMessage,
  markRead,
} from "../../server/test/factories/messages.js";
import { createGuest } from "../../server/test/factories/stays.js";
import { getResponseBody } from "../../server/test/factories/users.js";
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";
import { LONG_NAME } from "./longName.js";

async function openManageRow(page, { t, name }) {
  await openTab(page, t("manage.title"));
  await getText(page, t(`manage.sections.${name}`)).click();
}

test("happy guest", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.guests.jonas);
  await getText(page, t("feedback.open")).scrollIntoViewIfNeeded();
  await capture(page, "feedback-home-row");
  await getText(page, t("feedback.open")).click();
  await pressButton(page, t("feedback.submit"));
  await capture(page, "feedback-form-error");
  await selectOption(page, t("feedback.scoreNames.5"));
  for (const [key, score] of Object.entries({
    cleanliness: 5,
    staff: 5,
    atmosphere: 4,
  })) {
    await selectOption(page, `${t(`feedback.questions.${key}`)}: ${score}`);
  }
  await fillField(
    page,
    t("feedback.questions.improvement"),
    "More hooks in the showers!",
  );
  await capture(page, "feedback-form");
  await setOffline(page, true);
  await capture(page, "feedback-form-offline");
  await setOffline(page, false);
  await pressButton(page, t("feedback.submit"));
  await getButton(page, t("feedbackResult.share")).waitFor();
  await capture(page, "feedback-result-review");
});

test("neutral guest", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(await createGuest(hostel));
  await getText(page, t("feedback.open")).click();
  await selectOption(page, t("feedback.scoreNames.3"));
  await pressButton(page, t("feedback.submit"));
  await getText(page, t("feedbackResult.yourRating")).waitFor();
  await capture(page, "feedback-result-neutral");
});

test("form answered on another phone", async ({
  hostel,
  openApp,
  capture,
  t,
}) => {
  const guest = await createGuest(hostel);
  const page = await openApp(guest);
  await getText(page, t("feedback.open")).click();
  await setOffline(page, true);
  await createFeedback(guest);
  await setOffline(page, false);
  await getText(page, t("feedback.unavailableTitle")).waitFor();
  await capture(page, "feedback-unavailable");
});

test("long guest name", async ({ hostel, openApp, capture, t }) => {
  await createAlert(
    hostel,
    await createGuest(hostel, { displayName: LONG_NAME }),
  );
  const page = await openApp(hostel.manager);
  await getButton(page, t("alerts.claim")).waitFor();
  await capture(page, "alert-dashboard-long-name");
  await pressButton(page, t("alerts.claim"));
  await getButton(page, t("alerts.resolveWithoutFollowUp")).waitFor();
  await capture(page, "alert-guest-long-name");
});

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
  await getButton(page, t("booking.markCheckedOut")).scrollIntoViewIfNeeded();
  await capture(page, "alert-guest-timeline-end");
  await pressButton(page, t("common.back"));
  await getText(page, t("alerts.claimedByYou")).waitFor();
  await capture(page, "alert-dashboard-claimed");
});

test("follow-up score", async ({ demo, openApp, capture, t }) => {
  const [alert] = await listAlerts(demo.hostel);
  await demo.staff.post(`/alerts/${alert.id}/resolve`, {
    requestFollowUpScore: true,
  });
  const page = await openApp(demo.guests.tom);
  await getText(page, t("feedback.scoreNames.2")).scrollIntoViewIfNeeded();
  await capture(page, "feedback-home-prompt");
  await selectOption(page, t("feedback.scoreNames.2"));
  await fillField(
    page,
    t("followUpScore.comment"),
    "Still cold on the second floor.",
  );
  await capture(page, "feedback-follow-up");
  await pressButton(page, t("feedback.submit"));
  await getButton(page, t("feedbackResult.chat")).waitFor();
  await capture(page, "feedback-result-unhappy");
});

test("responses and alerts", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.staff);
  await openManageRow(page, { t, name: "feedback" });
  await getText(page, "Lucas Martin").waitFor();
  await capture(page, "feedback-responses");
  await getText(page, "Tom Becker").click();
  await getText(page, t("feedbackResponses.skipped")).waitFor();
  await capture(page, "feedback-response-detail");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("alerts.title"));
  await selectOption(page, t("alerts.filters.resolved"));
  await capture(page, "alert-list-resolved");
});

test("form editor", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openManageRow(page, { t, name: "content" });
  await getText(page, t("content.feedbackForms.title")).click();
  await capture(page, "feedback-forms");
  await getText(page, t("feedbackForms.names.mid_stay")).click();
  await capture(page, "feedback-editor");
  await pressButton(page, t("feedbackForms.addQuestion"));
  await capture(page, "feedback-editor-add");
  await getText(
    page,
    t("feedbackForms.questionTypeDescriptions.rating"),
  ).click();
  await pressButton(page, t("feedbackForms.save"));
  await capture(page, "feedback-editor-error");
  await fillField(
    page,
    t("feedbackForms.question", { position: 5 }),
    "How comfortable was your bed on the first night?",
  );
  await capture(page, "feedback-editor-long-question");
  await pressButton(page, t("feedbackForms.preview"));
  await capture(page, "feedback-editor-preview");
  await pressButton(page, t("feedbackForms.closePreview"));
  await pressButton(page, t("common.back"));
  await getText(page, t("feedbackForms.names.mid_stay")).click();
  await capture(page, "feedback-editor-draft");
  await pressButton(page, t("feedbackForms.delete"));
  await capture(page, "feedback-editor-delete");
  await pressSheetButton(page, t("common.delete"));
  await getText(page, t("feedbackForms.names.checkout")).click();
  await pressButton(page, t("feedbackForms.delete"));
  await pressSheetButton(page, t("common.delete"));
  await getText(page, t("feedbackForms.emptyTitle")).waitFor();
  await capture(page, "feedback-forms-empty");
});

test("insights", async ({ demo, openApp, capture, t }) => {
  const page = await openApp(demo.hostel.manager);
  await openManageRow(page, { t, name: "insights" });
  for (const dayCount of [7, 90, 30]) {
    await selectOption(page, t("insights.days", { dayCount }));
    await capture(page, `insights-${dayCount}-days`);
  }
  await getText(page, t("insights.bestSellers")).scrollIntoViewIfNeeded();
  await capture(page, "insights-end");
  await pressButton(page, t("dataExport.title"));
  await selectOption(page, t("dataExport.kinds.check_ins"));
  await capture(page, "insights-export");
});

test("new hostel", async ({ hostel, openApp, capture, t }) => {
  const page = await openApp(hostel.manager);
  await openManageRow(page, { t, name: "insights" });
  await capture(page, "insights-empty");
  await page.route("**/insights?*dayCount=90*", () => {});
  await selectOption(page, t("insights.days", { dayCount: 90 }));
  await capture(page, "insights-loading", { isLoading: true });
  await setOffline(page, true);
  await selectOption(page, t("insights.days", { dayCount: 7 }));
  await capture(page, "insights-offline");
  await setOffline(page, false);
  await pressButton(page, t("common.back"));
  await openManageRow(page, { t, name: "feedback" });
  await capture(page, "feedback-responses-empty");
  await pressButton(page, t("alerts.title"));
  await capture(page, "alert-list-empty");
});
