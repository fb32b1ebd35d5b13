import { AppRegistry } from "react-native";
import App from "../../App";
import { createBrowserDevice } from "./device";
import { applyLargeTextSetting } from "./largeText";
import { applySessionFromUrl } from "./sessionFromUrl";

applySessionFromUrl();
applyLargeTextSetting();
const device = createBrowserDevice();

// The preview server forwards API requests, so the API shares the page's origin.
const PreviewApp = () => (
  <App device={device} apiUrl={window.location.origin} />
);

AppRegistry.registerComponent("Topbunk", () => PreviewApp);
AppRegistry.runApplication("Topbunk", {
  rootTag: document.getElementById("root"),
});
