import { getResponseBody } from "../../server/test/factories/users.js";
import { getButton, pressButton } from "../support/phone.js";
import { test } from "./fixtures.js";

test("error boundary", async ({ demo, openApp, capture, t }) => {
  const stay = await getResponseBody(
    demo.newUser.post("/stays/join", { reference: "REF123", surname: "Lopez" }),
  );
  const account = await getResponseBody(demo.newUser.get("/me"));
  // Home throws while it renders a stay without a booking.
  const invalidAccount = { ...account, stays: [{ ...stay, booking: null }] };

  const page = await openApp(demo.newUser);
  await getButton(page, t("stayStatus.open.action")).waitFor();
  await page.route("**/me", (route) => route.fulfill({ json: invalidAccount }));
  await page.reload();
  await getButton(page, t("crash.restart")).waitFor();
  await capture(page, "state-crash");

  await page.unrouteAll({ behavior: "wait" });
  await pressButton(page, t("crash.restart"));
  await getButton(page, t("stayStatus.open.action")).waitFor();
});
