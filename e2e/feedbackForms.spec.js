import { getActiveForm } from "../server/test/factories/feedback.js";
import { createGuest } from "../server/test/factories/stays.js";
import { expect, test } from "./support/fixtures.js";
import {
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  pressSheetButton,
} from "./support/phone.js";
import { dragRow, dropRow } from "./support/reorderSteps.js";

async function openFormList(openApp, hostel) {
  const page = await openApp(hostel.manager);
  await openTab(page, "Manage");
  await pressButton(page, /^Content/);
  await pressButton(page, /^Feedback forms/);
  return page;
}

test("a guest gets the form that a manager created", async ({
  hostel,
  openApp,
}) => {
  const managerPage = await openFormList(openApp, hostel);
  await pressButton(managerPage, "New form");
  await pressButton(managerPage, "Add a question");
  await pressSheetButton(managerPage, /^Text/);
  await fillField(managerPage, "Question", "How was breakfast?");
  await pressSheetButton(managerPage, "Done");
  await pressButton(managerPage, "Save form");
  await getButton(managerPage, "New form").waitFor();

  const guestPage = await openApp(await createGuest(hostel));
  await pressButton(guestPage, /^Give feedback/);

  await expect(getField(guestPage, "How was breakfast?")).toBeVisible();
});

test("a manager reorders questions by dragging", async ({
  hostel,
  openApp,
}) => {
  const page = await openFormList(openApp, hostel);
  await pressButton(page, /^Mid-stay form/);

  await dragRow(page, { fromIndex: 0, toIndex: 2 });
  await dropRow(page);
  await dragRow(page, { fromIndex: 3, toIndex: 0 });
  await dropRow(page);
  await pressButton(page, "Save form");

  await expect(getButton(page, "New form")).toBeVisible();
  const { questions } = await getActiveForm(hostel.manager, {
    hostelId: hostel.id,
  });
  expect(questions.map(({ id }) => id)).toEqual([
    "improvement",
    "staff",
    "atmosphere",
    "cleanliness",
  ]);
});

test("a manager deletes a form", async ({ hostel, openApp }) => {
  const page = await openFormList(openApp, hostel);
  await pressButton(page, /^Mid-stay form/);

  await pressButton(page, "Delete form");
  await pressSheetButton(page, "Delete");

  await expect(getButton(page, /^Check-out form/)).toBeVisible();
  await expect(getButton(page, /^Mid-stay form/)).toHaveCount(0);
});

test("a draft does not reactivate a form that was switched off later", async ({
  hostel,
  openApp,
}) => {
  const page = await openFormList(openApp, hostel);
  await pressButton(page, /^Mid-stay form/);
  await pressButton(page, /^Cleanliness/);
  await fillField(page, "Question", "Breakfast");
  await pressSheetButton(page, "Done");
  await pressButton(page, "Back");
  await getButton(page, "New form").waitFor();
  await page.getByRole("switch").first().click();
  await page.getByRole("switch", { checked: false }).waitFor();

  await pressButton(page, /^Mid-stay form/);

  await expect(getButton(page, /^Breakfast/)).toBeVisible();
  await expect(page.getByRole("switch")).not.toBeChecked();
});
