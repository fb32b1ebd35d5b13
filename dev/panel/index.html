<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Topbunk preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <iframe
      id="phone"
      title="Topbunk"
      src="/preview/app"
      allow="clipboard-write"
    ></iframe>
    <aside>
      <h1>Dev panel</h1>
      <p>Each browser tab is a separate phone.</p>

      <h2>Sign in as</h2>
      <div id="test-logins" class="grid"></div>

      <h2>Phone</h2>
      <label><input id="offline" type="checkbox" /> Offline</label>
      <label
        ><input data-setting="isNotificationPermissionDenied" type="checkbox" />
        Deny notifications</label
      >
      <label
        ><input data-setting="isLocationPermissionDenied" type="checkbox" />
        Deny location</label
      >
      <label
        ><input data-setting="isCameraPermissionDenied" type="checkbox" /> Deny
        camera</label
      >
      <label
        ><input data-setting="isCameraUnavailable" type="checkbox" /> No
        camera</label
      >
      <label
        ><input data-setting="isLargeText" type="checkbox" /> 200% text</label
      >
      <div class="grid">
        <button id="restart">Restart the app</button>
        <button id="reinstall">Reinstall the app</button>
        <button id="open-link">Open a topbunk:// link</button>
      </div>

      <h2>Server</h2>
      <label><input id="pms-down" type="checkbox" /> PMS is down</label>
      <div class="grid">
        <button id="pms-retry">Run the next PMS retry</button>
        <button id="reset">Reset the demo</button>
      </div>

      <h2>Sent emails</h2>
      <ul id="emails"></ul>
      <h2>Push messages</h2>
      <ul id="push-messages"></ul>
      <h2>Received by the PMS</h2>
      <ul id="pms-events"></ul>
    </aside>
  </body>
</html>
