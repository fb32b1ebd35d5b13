import { createFeedback } from "../server/test/factories/feedback.js";
import { createGuest } from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import {
  getText,
  listOpenedUrls,
  openTab,
  pressButton,
  selectOption,
} from "./support/phone.js";

async function openInsights(openApp, hostel) {
  const page = await openApp(hostel.manager);
  await openTab(page, "Manage");
  await pressButton(page, /^Insights/);
  return page;
}

test("Insights compares the last 7 days with the 7 before", async ({
  server,
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel, {
    booking: { departure: "2030-03-22" },
  });
  await createFeedback(guest, { overallScore: 3 });
  await server.advanceTime({ days: 8 });
  await createFeedback(guest, { trigger: "checkout", overallScore: 5 });
  const page = await openInsights(openApp, hostel);

  await selectOption(page, "7 days");

  await expect(getText(page, "+2.0")).toBeVisible();
});

test("a manager downloads the feedback as CSV", async ({
  hostel,
  openApp,
  request,
}) => {
  await createFeedback(await createGuest(hostel), {
    answers: { improvement: "More hooks" },
  });
  const page = await openInsights(openApp, hostel);
  await pressButton(page, "Export");

  await selectOption(page, "Feedback");
  await pressButton(page, "Download CSV");

  await expect.poll(() => listOpenedUrls(page)).toHaveLength(1);
  const [url] = await listOpenedUrls(page);
  const response = await request.get(url);
  expect(await response.text()).toContain("Ana Lopez,5,,,,More hooks");
});

test("changing the start date clears the error under the end date", async ({
  hostel,
  openApp,
}) => {
  const page = await openInsights(openApp, hostel);
  const orderError = getText(page, "The end can't be before the start.");
  await pressButton(page, "Export");
  await pressButton(page, /^To: /);
  await pressButton(page, "Previous month");
  await selectOption(page, "10 Feb 2030");
  await pressButton(page, "Download CSV");
  await orderError.waitFor();

  await pressButton(page, /^From: /);
  await selectOption(page, "10 Feb 2030");

  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await expect(orderError).toBeHidden();
});
