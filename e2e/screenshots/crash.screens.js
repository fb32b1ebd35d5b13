import { getButton, pressButton } from "../support/phone.js";
import { test } from "./fixtures.js";

// Home throws while it renders a stay without a booking.
async function removeBookings(route) {
  const account = await (await route.fetch()).json();
  const stays = account.stays.map((stay) => ({ ...stay, booking: null }));
  await route.fulfill({ json: { ...account, stays } });
}

test("error boundary", async ({ demo, openApp, capture, t }) => {
  await demo.newUser.post("/stays/join", {
    reference: "REF123",
    surname: "Lopez",
  });
  const page = await openApp(demo.newUser);
  await getButton(page, t("stayStatus.open.action")).waitFor();
  await page.route("**/me", removeBookings);
  await page.reload();
  await getButton(page, t("crash.restart")).waitFor();
  await capture(page, "state-crash");

  await page.unrouteAll({ behavior: "wait" });
  await pressButton(page, t("crash.restart"));
  await getButton(page, t("stayStatus.open.action")).waitFor();
});
