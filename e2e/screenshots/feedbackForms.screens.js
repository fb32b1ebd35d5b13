import { postFeedbackForm } from "../../server/test/factories/feedback.js";
import { getResponseBody } from "../../server/test/factories/users.js";
import {
  fillField,
  getButton,
  getText,
  pressButton,
  pressSheetButton,
  setOffline,
} from "../support/phone.js";
import { dragRow, dropRow } from "../support/reorderSteps.js";
import { test } from "./fixtures.js";
import { openManageSection } from "./staffSteps.js";

async function openFormList(page, t) {
  await openManageSection(page, { t, name: "content" });
  await getText(page, t("content.feedbackForms.title")).click();
}

test("form editor", async ({
  hostel,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(hostel.manager);
  await captureLoadStates(page, "feedback-forms", {
    url: "**/feedback-forms?*",
    open: () => openFormList(page, t),
  });
  await getText(page, t("feedbackForms.names.mid_stay")).waitFor();
  await capture(page, "feedback-forms");
  await getText(page, t("feedbackForms.names.mid_stay")).click();
  await capture(page, "feedback-editor");
  await dragRow(page, { fromIndex: 0, toIndex: 1 });
  await capture(page, "feedback-editor-dragging");
  await dropRow(page);
  await getText(page, t("feedback.questions.atmosphere")).click();
  await capture(page, "feedback-editor-question");
  await pressSheetButton(page, t("common.done"));
  await pressButton(page, t("feedbackForms.addQuestion"));
  await capture(page, "feedback-editor-add");
  await getText(
    page,
    t("feedbackForms.questionTypeDescriptions.rating"),
  ).click();
  await pressSheetButton(page, t("common.done"));
  await capture(page, "feedback-editor-error");
  await fillField(
    page,
    t("feedbackForms.question"),
    "How comfortable was your bed on the first night?",
  );
  await pressSheetButton(page, t("common.done"));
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

test("question limit", async ({ hostel, openApp, capture, t }) => {
  const questions = Array.from({ length: 15 }, (item, index) => ({
    id: `dorm-${index + 1}`,
    type: "rating",
    label: `Dorm ${index + 1}`,
  }));
  await getResponseBody(postFeedbackForm(hostel, { questions }));
  const page = await openApp(hostel.manager);
  await openFormList(page, t);
  await pressButton(page, /Dorm 15/);
  await getButton(page, t("feedbackForms.delete")).scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture(page, "feedback-editor-limit-offline");
});
