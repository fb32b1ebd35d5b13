import { connectFakePms } from "../server/test/factories/hostels.js";
import { expect, test } from "./support/fixtures.js";
import { openSetting, pressRow } from "./support/manageSteps.js";
import { pressSheetButton } from "./support/phone.js";

test("a manager copies the address that the PMS sends bookings to", async ({
  server,
  hostel,
  openApp,
}) => {
  await connectFakePms(hostel);
  const page = await openApp(hostel.manager);
  await openSetting(page, "PMS connection");

  await pressRow(page, "From your PMS");
  await pressSheetButton(page, "Copy");

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${server.url}/webhooks/pms/${hostel.id}`);
});
