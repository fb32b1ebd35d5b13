import {
  fillField,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from "./phone.js";

export const LONG_NAME =
  "Maria de los Ángeles Fernández de Córdoba y Villavicencio Jr";
export const THREAD_MESSAGES_URL = /\/threads\/[^/]+\/messages/;

export async function openGuestChat(page) {
  await openTab(page, "Inbox");
  await selectOption(page, "Chat");
}

export async function sendChatMessage(page, { label, text }) {
  await fillField(page, label, text);
  await pressButton(page, "Send");
}

/** Holds the message until its action sheet opens. */
export async function openMessageActions(page, text) {
  await getButton(page, text).hover();
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}

/** Resolves once the phone's storage holds `text`. */
export function waitUntilPersisted(page, text) {
  return page.waitForFunction(
    (value) => JSON.stringify(sessionStorage).includes(value),
    text,
  );
}

/** Makes the next send fail as a dropped connection does. */
export async function failNextSend(page) {
  let hasFailed = false;
  await page.route(THREAD_MESSAGES_URL, (route) => {
    if (hasFailed || route.request().method() !== "POST") {
      return route.continue();
    }
    hasFailed = true;
    return route.abort();
  });
}

export async function attachPhoto(page, { buttonName, buffer }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer,
  });
}
