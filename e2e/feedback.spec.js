import { randomUUID } from "node:crypto";
import {
  createFeedback,
  createFollowUpRequest,
  createHostelWithAlert,
} from "../server/test/factories/feedback.js";
import { createDeal } from "../server/test/factories/extras.js";
import { createHostel, createStaff } from "../server/test/factories/hostels.js";
import { createGuest } from "../server/test/factories/stays.js";
import { sendChatMessage } from "./support/chatSteps.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getField,
  getText,
  listOpenedUrls,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "./support/phone.js";

const REVIEW_URL = "https://reviews.example/seaside";

async function sendFeedback(page, { scoreName, comment = "" }) {
  await pressButton(page, /^Give feedback/);
  await selectOption(page, scoreName);
  await fillField(page, "What could we do better?", comment);
  await pressButton(page, "Send feedback");
}

test("acceptance 8: a score of 2 gives staff a push alert and a Dashboard entry", async ({
  server,
  hostel,
  openApp,
}) => {
  const pushToken = randomUUID();
  await createStaff(hostel, { pushToken });
  const managerPage = await openApp(hostel.manager);
  const guestPage = await openApp(await createGuest(hostel));

  await sendFeedback(guestPage, {
    scoreName: "Poor",
    comment: "No hot water.",
  });

  await expect(
    getButton(
      managerPage,
      /Unhappy guest · 2 of 5.*Ana Lopez · Dorm 4.*No hot water/,
    ),
  ).toBeVisible();
  await expect
    .poll(() => server.pushMessages.filter(({ token }) => token === pushToken))
    .toMatchObject([
      { title: "Unhappy guest · 2 of 5", body: "Ana Lopez: “No hot water.”" },
    ]);
});

test("acceptance 9: a score of 5 shows the share button, which opens the review URL", async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server, { reviewUrl: REVIEW_URL });
  const page = await openApp(await createGuest(hostel));
  await sendFeedback(page, { scoreName: "Great" });

  await pressButton(page, "Share on review site");

  await expect.poll(() => listOpenedUrls(page)).toEqual([REVIEW_URL]);
});

for (const { title, scoreName, reviewUrl } of [
  { title: "a score of 3", scoreName: "Okay", reviewUrl: REVIEW_URL },
  {
    title: "a score of 5 without a review URL",
    scoreName: "Great",
    reviewUrl: null,
  },
]) {
  test(`${title} shows no share button`, async ({ server, openApp }) => {
    const page = await openApp(
      await createGuest(await createHostel(server, { reviewUrl })),
    );

    await sendFeedback(page, { scoreName });

    await expect(getText(page, "Thank you, Ana")).toBeVisible();
    await expect(getButton(page, "Share on review site")).toHaveCount(0);
  });
}

test("an unhappy guest is offered the chat with reception", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(await createGuest(hostel));
  await sendFeedback(page, { scoreName: "Awful" });

  await pressButton(page, "Chat with reception");

  await expect(page.getByRole("radio", { name: /Chat/ })).toBeChecked();
});

test("a comment typed just before a restart is kept", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, /^Give feedback/);
  await getField(page, "What could we do better?").click();
  // No timer may fire between the edit and the restart.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await fillField(page, "What could we do better?", "More hooks");

  await page.reload();
  await page.clock.resume();
  await pressButton(page, /^Give feedback/);

  await expect(getField(page, "What could we do better?")).toHaveValue(
    "More hooks",
  );
});

test("staff claim and resolve an alert, and the guest is asked again", async ({
  server,
  openApp,
}) => {
  const { staff, guest } = await createHostelWithAlert(server);
  const guestPage = await openApp(guest);
  const staffPage = await openApp(staff);

  await pressButton(staffPage, "I'll handle it");
  await pressButton(staffPage, "Resolve and ask Tom again");

  await expect(
    guestPage.getByRole("heading", { name: "Is it better now?" }),
  ).toBeVisible();
});

test("a deal sent from the guest screen appears on the timeline", async ({
  server,
  openApp,
}) => {
  const { hostel, staff } = await createHostelWithAlert(server);
  await createDeal(hostel, { title: "Sorry about that", isPrivate: true });
  const page = await openApp(staff);
  await pressButton(page, "I'll handle it");

  await pressButton(page, "Send a deal");
  await selectOption(page, "Sorry about that");
  await pressSheetButton(page, /^Send/);

  await expect(getText(page, "You sent “Sorry about that”")).toBeVisible();
});

test("a message sent from the guest screen appears on the timeline", async ({
  server,
  openApp,
}) => {
  const { staff } = await createHostelWithAlert(server);
  const page = await openApp(staff);
  await pressButton(page, "I'll handle it");

  await pressButton(page, "Message");
  await sendChatMessage(page, {
    label: "Write a message",
    text: "The boiler is fixed.",
  });
  await pressButton(page, "Back");

  await expect(getText(page, "You: The boiler is fixed.")).toBeVisible();
});

test("a guest who is asked again can still open the check-out form from Home", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  await createFollowUpRequest(hostel, guest);
  const page = await openApp(guest);

  await pressButton(page, /^Give feedback/);

  await expect(getText(page, "How was your stay?")).toBeVisible();
});

test("a good follow-up score leads to the share button", async ({
  server,
  openApp,
}) => {
  const hostel = await createHostel(server, { reviewUrl: REVIEW_URL });
  const guest = await createGuest(hostel);
  await createFollowUpRequest(hostel, guest);
  const page = await openApp(guest);

  await selectOption(page, "Good");
  await pressButton(page, "Send feedback");

  await expect(getButton(page, "Share on review site")).toBeVisible();
});

test("a good follow-up score marks the alert as won back", async ({
  hostel,
  openApp,
}) => {
  const guest = await createGuest(hostel);
  const alert = await createFollowUpRequest(hostel, guest);
  await guest.post(`/alerts/${alert.id}/follow-up-score`, { score: 4 });
  const page = await openApp(hostel.manager);
  await openTab(page, "Manage");
  await pressButton(page, /^Guest feedback/);
  await pressButton(page, "Alerts");

  await selectOption(page, "Resolved");

  await expect(getButton(page, /^Won back.*Ana Lopez/)).toBeVisible();
});

test("staff read a response", async ({ hostel, openApp }) => {
  await createFeedback(await createGuest(hostel), {
    answers: { cleanliness: 3 },
  });
  const page = await openApp(await createStaff(hostel));
  await openTab(page, "Manage");
  await pressButton(page, /^Guest feedback/);

  await pressButton(page, /Ana Lopez/);

  await expect(page.getByRole("img", { name: "3 of 5" })).toBeVisible();
});
