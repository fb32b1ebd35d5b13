import { expect } from "@playwright/test";
import { fillField, getText, pressButton } from "./phone.js";

/** Starts on the sign-in screen. */
async function requestSignInCode(page, email) {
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
  await pressButton(page, "Nationality: Choose");
  await page.getByRole("searchbox").fill("spa");
  await getText(page, "Spain").click();
  await fillField(page, "Document number", "XDB482913");
  await fillField(page, "Arrival time", "1630");
  await page.getByRole("checkbox").click();
}

/** Returns everything in the phone's storage and secure storage. */
export function readStoredText(page) {
  return page.evaluate(() => Object.values(sessionStorage).join("\n"));
}

/** Moves the clock through the five retries of the hostel's latest PMS sync item. */
export async function exhaustPmsRetries(server, hostel) {
  const getAttemptCount = async () =>
    (await hostel.manager.get("/pms-sync-items", { hostelId: hostel.id })).body
      .items[0]?.attemptCount;

  for (const [index, minutes] of [1, 5, 15, 60, 240].entries()) {
    await expect.poll(getAttemptCount).toBe(index + 1);
    await server.advanceTime({ minutes });
  }
}
