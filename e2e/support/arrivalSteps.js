import { fillField, getText, pressButton } from "./phone.js";

/** Starts on the sign-in screen. */
export async function requestSignInCode(page, email) {
  await fillField(page, "Email", email);
  await pressButton(page, "Send me a code");
  await getText(page, "Check your email").waitFor();
}

export async function signInWithEmail(page, { server, email }) {
  await requestSignInCode(page, email);
  await fillField(page, "Six-digit code", server.smtp.getLatestCode(email));
}

/** Resolves when the server has answered. */
export async function submitJoinForm(page, { reference, surname }) {
  await fillField(page, "Booking reference", reference);
  await fillField(page, "Surname on the booking", surname);
  await Promise.all([
    page.waitForResponse("**/stays/join"),
    pressButton(page, "Join my stay"),
  ]);
}

/** Starts on the check-in form. */
export async function fillCheckInForm(page, { birthDate = "03051999" } = {}) {
  await fillField(page, "Full name", "Ana Lopez");
  await fillField(page, "Date of birth", birthDate);
  await page.getByLabel("Nationality", { exact: true }).click();
  await page.getByRole("searchbox").fill("spa");
  await getText(page, "Spain").click();
  await fillField(page, "Document number", "XDB482913");
  await fillField(page, "Arrival time", "1630");
  await page.getByRole("checkbox").click();
}
