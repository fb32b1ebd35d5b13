const POLL_INTERVAL_MS = 1000;

const getElement = (id) => document.getElementById(id);
const phone = getElement("phone");
let renderedStateJson = "";

async function postToDevApi(path, body = {}) {
  const response = await fetch(`/dev-api/${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  return response.json();
}

function createEntry(tagName, title, detail) {
  const entry = document.createElement(tagName);
  entry.append(
    title,
    Object.assign(document.createElement("small"), { textContent: detail }),
  );
  return entry;
}

function createLoginButton({ email, displayName, description }) {
  const button = createEntry("button", displayName, description);
  button.addEventListener("click", async () => {
    phone.src = `/preview/app?${new URLSearchParams(await postToDevApi("sessions", { email }))}`;
  });
  return button;
}

async function renderServerState() {
  const response = await fetch("/dev-api/state");
  const stateJson = await response.text();
  // Replacing unchanged elements would clear a text selection.
  if (stateJson === renderedStateJson) {
    return;
  }
  renderedStateJson = stateJson;

  const { testLogins, emails, pushMessages, pmsEvents, isPmsDown } =
    JSON.parse(stateJson);
  getElement("test-logins").replaceChildren(
    ...testLogins.map(createLoginButton),
  );
  getElement("emails").replaceChildren(
    ...emails.map(({ to, subject, text }) =>
      createEntry("li", subject, `To ${to}: ${text}`),
    ),
  );
  getElement("push-messages").replaceChildren(
    ...pushMessages.map(({ title, body }) => createEntry("li", title, body)),
  );
  getElement("pms-events").replaceChildren(
    ...pmsEvents.map(({ type, data }) =>
      createEntry("li", type, JSON.stringify(data)),
    ),
  );
  getElement("pms-down").checked = isPmsDown;
}

/** The stand-ins in dev/preview/device read these settings from sessionStorage. */
function bindSetting(checkbox, key, onChange) {
  checkbox.checked = sessionStorage.getItem(key) === "true";
  checkbox.addEventListener("change", () => {
    sessionStorage.setItem(key, checkbox.checked);
    onChange(checkbox.checked);
  });
}

function restartApp() {
  phone.contentWindow.location.reload();
}

function reinstallApp() {
  sessionStorage.clear();
  window.location.reload();
}

function openAppLink() {
  const url = window.prompt("Link", "topbunk://join/");
  phone.contentWindow.dispatchEvent(
    new CustomEvent("applink", { detail: url }),
  );
}

async function resetDemo() {
  getElement("reset").disabled = true;
  await postToDevApi("reset");
  reinstallApp();
}

bindSetting(getElement("offline"), "isOffline", (isOffline) =>
  phone.contentWindow.dispatchEvent(
    new Event(isOffline ? "offline" : "online"),
  ),
);
document
  .querySelectorAll("[data-setting]")
  .forEach((checkbox) =>
    bindSetting(checkbox, checkbox.dataset.setting, restartApp),
  );

getElement("restart").addEventListener("click", restartApp);
getElement("reinstall").addEventListener("click", reinstallApp);
getElement("open-link").addEventListener("click", openAppLink);
getElement("pms-down").addEventListener("change", ({ target }) =>
  postToDevApi("pms-status", { isDown: target.checked }),
);
getElement("pms-retry").addEventListener("click", () =>
  postToDevApi("pms-retry"),
);
getElement("reset").addEventListener("click", resetDemo);

renderServerState();
setInterval(renderServerState, POLL_INTERVAL_MS);
