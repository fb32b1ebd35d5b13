import { listConfiguredProviders } from "../auth/platformSignIn.service.js";

export function getAppConfig(context) {
  const { termsUrl = null, privacyUrl = null } = context.config;

  return {
    signInProviders: {
      ios: listConfiguredProviders(context, "ios"),
      android: listConfiguredProviders(context, "android"),
    },
    termsUrl,
    privacyUrl,
  };
}
