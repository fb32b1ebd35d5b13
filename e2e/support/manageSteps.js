import { getButton, openTab, pressButton } from "./phone.js";

export const LONG_HOSTEL_NAME =
  "海辺のホステル Backpackers & Surf House Montevideo Ciudad Vieja Хостел";

/** Presses the row whose text starts with `title`. */
export function pressRow(page, title) {
  return pressButton(page, new RegExp(`^${title}`));
}

/** `t` translates into the app's language. */
export async function openSettings(page, t) {
  await openTab(page, t("manage.title"));
  await pressRow(page, t("manage.sections.settings"));
}

/** Opens a screen through Manage and Settings. */
export async function openSetting(page, title) {
  await openTab(page, "Manage");
  await pressRow(page, "Settings");
  await pressRow(page, title);
}

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function pickFile(page, file, buttonName = "Choose a file") {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(file);
}

export function buildCsvFile(text, name = "bookings.csv") {
  return { name, mimeType: "text/csv", buffer: Buffer.from(text) };
}
