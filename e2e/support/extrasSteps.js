import { openTab, pressButton } from "./phone.js";

/** `card` names one of the fake gateway's test cards: "Approved" or "Declined". */
export async function submitCheckoutPage(page, card) {
  const checkoutPage = page.frameLocator("iframe[title=Checkout]");
  await pressButton(checkoutPage, `${card} card`);
  await pressButton(checkoutPage, /^Pay/);
}

export async function openOffer(page, title) {
  await openTab(page, "Extras");
  await pressButton(page, new RegExp(title));
}
