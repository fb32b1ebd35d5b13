import { createCommunityGuest } from "../server/test/factories/messages.js";
import { createGuest } from "../server/test/factories/stays.js";
import { createTip } from "../server/test/factories/tips.js";
import { expect, test } from "./support/fixtures.js";
import {
  getField,
  openTab,
  pressButton,
  pressSheetButton,
  selectOption,
} from "./support/phone.js";

const getStaffChatField = (page) => getField(page, "Message reception");

test("Ask staff on Home selects the chat again after another segment", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, "Ask staff");
  await selectOption(page, "Notes");
  await openTab(page, "Home");

  await pressButton(page, "Ask staff");

  await expect(getStaffChatField(page)).toBeVisible();
});

test("the house guide opens the staff chat", async ({ hostel, openApp }) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, "House guide");

  await pressButton(page, "Chat with staff");

  await expect(getStaffChatField(page)).toBeVisible();
});

test("a Wi-Fi sheet without a network opens the staff chat", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(await createGuest(hostel));
  await pressButton(page, "Wi-Fi");

  await pressSheetButton(page, "Ask staff");

  await expect(getStaffChatField(page)).toBeVisible();
});

test("a tip opens a new activity with its title", async ({
  hostel,
  openApp,
}) => {
  await createTip(hostel, { title: "Night market" });
  const page = await openApp(await createCommunityGuest(hostel));
  await openTab(page, "Local");
  await pressButton(page, /Night market/);

  await pressButton(page, /Go with other guests/);

  await expect(getField(page, "What's the plan?")).toHaveValue("Night market");
});

test("Local keeps its category while another tab is open", async ({
  hostel,
  openApp,
}) => {
  const page = await openApp(await createGuest(hostel));
  await openTab(page, "Local");
  await selectOption(page, "Food");

  await openTab(page, "Home");
  await openTab(page, "Local");

  await expect(page.getByRole("radio", { name: "Food" })).toBeChecked();
});
