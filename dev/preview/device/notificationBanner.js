const VISIBLE_DURATION_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: calc(env(safe-area-inset-top) + 8px); left: 8px; z-index: 9999;
  display: grid; gap: 2px; width: calc(100% - 16px); padding: 12px 16px; border: 0; border-radius: 20px;
  background: #2b3138; color: #fff; box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  font: 14px/19px Roboto-Regular; text-align: left; overflow-wrap: anywhere; cursor: pointer;
`;

let currentBanner = null;

function createLine(textContent, style) {
  return Object.assign(document.createElement("span"), { textContent, style });
}

export function removeBanner() {
  currentBanner?.remove();
}

/** Draws what the phone's system would. Under test automation it needs the `showsNotificationBanners` setting. */
export function showBanner({ title, body }, onPress) {
  if (
    navigator.webdriver &&
    sessionStorage.getItem("showsNotificationBanners") !== "true"
  ) {
    return;
  }

  const banner = Object.assign(document.createElement("button"), {
    ariaLabel: `System notification: ${title}`,
    style: BANNER_STYLE,
  });
  banner.append(
    createLine("Topbunk", "font-size: 12px; color: #bbdef0"),
    createLine(title, "font-family: Roboto-Bold"),
    createLine(body, ""),
  );
  banner.addEventListener("click", () => {
    banner.remove();
    onPress();
  });

  removeBanner();
  currentBanner = banner;
  document.body.append(banner);
  // A slow test must not lose the banner before it presses it.
  if (!navigator.webdriver) {
    setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
  }
}
