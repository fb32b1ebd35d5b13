import {
  fillField,
  getButton,
  getText,
  pressButton,
  setOffline,
} from "../support/phone.js";
import { expect } from "../support/fixtures.js";
import { test } from "./fixtures.js";

const EMAIL = "ana.lopez@example.com";

test("welcome and sign-in", async ({ server, openApp, capture, t }) => {
  const page = await openApp();
  await getButton(page, t("common.next")).waitFor();
  await capture(page, "entry-welcome");
  for (const pageKey of ["explore", "community"]) {
    await pressButton(page, t("common.next"));
    await expect(getText(page, t(`welcome.${pageKey}.message`))).toBeInViewport(
      { ratio: 1 },
    );
    await capture(page, `entry-welcome-${pageKey}`);
  }

  await pressButton(page, t("welcome.start"));
  await getButton(page, t("signIn.providers.apple")).waitFor();
  await capture(page, "entry-sign-in");
  await fillField(page, t("signIn.email"), "ana@example");
  await pressButton(page, t("signIn.sendCode"));
  server.oidcProvider.isDown = true;
  await pressButton(page, t("signIn.providers.apple"));
  await getText(page, t("errors.SIGN_IN_PROVIDER_UNAVAILABLE")).waitFor();
  await capture(page, "entry-sign-in-errors");
});

test("email code", async ({
  server,
  openApp,
  capture,
  captureLoadStates,
  t,
}) => {
  const page = await openApp();
  await pressButton(page, t("welcome.skip"));
  await fillField(page, t("signIn.email"), EMAIL);
  await getButton(page, t("signIn.providers.apple")).waitFor();
  await setOffline(page, true);
  await capture(page, "entry-sign-in-offline");
  await setOffline(page, false);

  await pressButton(page, t("signIn.sendCode"));
  await fillField(page, t("signInCode.label"), "4829");
  await capture(page, "entry-code");
  const code = server.smtp.getLatestCode(EMAIL);
  await fillField(
    page,
    t("signInCode.label"),
    code === "482913" ? "482914" : "482913",
  );
  await getText(
    page,
    t("errors.CODE_INCORRECT", { remainingAttemptCount: 4 }),
  ).waitFor();
  await capture(page, "entry-code-incorrect");

  await captureLoadStates(page, "entry-account", {
    url: "**/me",
    async open() {
      await fillField(page, t("signInCode.label"), code);
      await getText(page, t("accountLoading.title")).waitFor();
    },
  });
  await fillField(page, t("displayName.label"), "Ana Lopez");
  await capture(page, "entry-name");
});

test("email code after a platform sign-in", async ({ openApp, capture, t }) => {
  const page = await openApp();
  await pressButton(page, t("welcome.skip"));
  await pressButton(page, t("signIn.providers.google"));
  await fillField(page, "Provider account", EMAIL);
  await page.getByLabel("Email is verified").uncheck();
  await pressButton(page, "Authorize");
  await getText(page, t("signInCode.linkNotice")).waitFor();
  await capture(page, "entry-code-link");
});
