// Screens below the top one stay in the document, so locators are limited to what is on screen.
const ON_SCREEN = ":scope:visible:not([aria-hidden=true] *):not([inert] *)";

/** A string matches the whole text of an element. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).locator(ON_SCREEN).first();
}

/** `scope` is a page or a locator. A string matches the whole name; use a RegExp for a row with several texts. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function pressSheetButton(page, name) {
  return pressButton(page.getByRole("dialog"), name);
}

export function getField(page, label) {
  return page.getByRole("textbox", { name: label, exact: true });
}

export function fillField(page, label, text) {
  return getField(page, label).fill(text);
}

/** Selects a chip or a segment. */
export function selectOption(page, name) {
  return page.getByRole("radio", { name }).click();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function scanQrCode(page, text) {
  await fillField(page, "QR code text", text);
  await page.keyboard.press("Enter");
}

export function openAppLink(page, url) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent("applink", { detail })),
    url,
  );
}

/** The state survives `page.reload()`, which restarts the app. */
export function setOffline(page, isOffline) {
  return page.evaluate((value) => {
    sessionStorage.setItem("isOffline", value);
    window.dispatchEvent(new Event(value ? "offline" : "online"));
  }, isOffline);
}

export function listOpenedUrls(page) {
  return page.evaluate(() => window.openedUrls);
}

/** Restarts the app without its cached API responses, so that prefetched screens load again. */
export async function restartWithoutCache(page) {
  // The app writes its cache as it closes, so prepareWindow in fixtures.js removes it at the next start.
  await page.evaluate(() => sessionStorage.setItem("shouldRemoveCache", true));
  await page.reload();
}
