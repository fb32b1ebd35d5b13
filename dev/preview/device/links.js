export const links = {
  /** The dev panel and the browser tests dispatch "applink" with the URL as its `detail`. */
  subscribe(listener) {
    const handleLink = (event) => listener(event.detail);
    window.addEventListener("applink", handleLink);
    return () => window.removeEventListener("applink", handleLink);
  },

  async openUrl(url) {
    window.open(url, "_blank", "noopener");
  },

  // A page cannot open the browser's site settings.
  async openSettings() {},
};
