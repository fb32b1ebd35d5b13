// The dev panel and the browser tests set this key, then dispatch "offline" or "online" on the window.
const isReachable = () =>
  navigator.onLine && sessionStorage.getItem("isOffline") !== "true";

/** While offline, sends each request to a path where the preview server drops the connection. */
function failRequestsWhileOffline() {
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function openUnlessOffline(
    method,
    url,
    ...options
  ) {
    return open.call(
      this,
      method,
      isReachable() ? url : "/preview/offline",
      ...options,
    );
  };
}

export function createConnectivity() {
  failRequestsWhileOffline();

  return {
    subscribe(listener) {
      const reportState = () => listener(isReachable());
      window.addEventListener("online", reportState);
      window.addEventListener("offline", reportState);
      reportState();
    },
  };
}
