import { AppState } from "react-native";
import NetInfo from "@react-native-community/netinfo";

/** Reports whether the phone has a network. The socket tells whether the server answers. */
export function createConnectivity() {
  // isInternetReachable goes unused: on Android it is false on any network that blocks Google's probe.
  // Without this option, NetInfo would still poll a Google address to compute it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no network events to an app in the background.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      NetInfo.refresh();
    }
  });

  return {
    /** Calls `listener(isReachable)` with the current state and on each change. An unknown state (null) counts as reachable. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
