import {
  createFeedback,
  createFollowUpRequest,
} from "../../server/test/factories/feedback.js";
import { createGuest } from "../../server/test/factories/stays.js";
import {
  fillField,
  getButton,
  getText,
  pressButton,
  restartWithoutCache,
  selectOption,
  setOffline,
} from "../support/phone.js";
import { test } from "./fixtures.js";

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
  await page.route("**/feedback", (route) => route.abort(), { times: 1 });
  await pressButton(page, t("feedback.submit"));
  await getText(page, t("errors.NETWORK_ERROR")).waitFor();
  await capture(page, "feedback-form-submit-error");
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

test("follow-up score", async ({ hostel, openApp, capture, t }) => {
  const guest = await createGuest(hostel);
  await createFollowUpRequest(hostel, guest);
  const page = await openApp(guest);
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

test("feedback load states", async ({
  hostel,
  openApp,
  captureLoadStates,
  t,
}) => {
  const page = await openApp(await createGuest(hostel));
  await getText(page, t("feedback.open")).waitFor();
  await captureLoadStates(page, "feedback-questions", {
    url: "**/feedback-forms?*",
    open: async () => {
      await restartWithoutCache(page);
      await getText(page, t("feedback.open")).click();
    },
  });
  await getButton(page, t("feedback.submit")).waitFor();
});
