import { Linking } from "react-native";

export const links = {
  /** Calls `listener(url)` for the link that launched the app, if any, and for each later link. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  /** Opens `url` in the system browser or the app that handles it. */
  openUrl: (url) => Linking.openURL(url),

  /** Opens the app's page in the system settings. */
  openSettings: () => Linking.openSettings(),
};
