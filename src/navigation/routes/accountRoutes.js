import routeNames from "@utils/routeNames";

export const accountRoutes = [
  {
    name: routeNames.onboarding,
    access: "firstLaunch",
    getComponent: () => require("@screens/Auth/WelcomeScreen").default,
  },
  {
    name: routeNames.emailSignIn,
    access: "signedOut",
    getComponent: () => require("@screens/Auth/EmailSignInScreen").default,
  },
  {
    name: routeNames.signInCode,
    access: "signedOut",
    getComponent: () => require("@screens/Auth/SignInCodeScreen").default,
  },
  {
    name: routeNames.accountLoading,
    access: "accountLoading",
    getComponent: () => require("@screens/Auth/AccountLoadingScreen").default,
  },
  {
    name: routeNames.displayName,
    access: "unnamedAccount",
    getComponent: () => require("@screens/Auth/DisplayNameScreen").default,
  },
  {
    name: routeNames.profile,
    access: "account",
    getComponent: () => require("@screens/Profile/ProfileScreen").default,
  },
  {
    name: routeNames.stayList,
    access: "account",
    getComponent: () => require("@screens/Profile/StayListScreen").default,
  },
  {
    name: routeNames.language,
    access: "account",
    getComponent: () => require("@screens/Profile/LanguageScreen").default,
  },
  {
    name: routeNames.privacy,
    access: "account",
    getComponent: () => require("@screens/Profile/PrivacyScreen").default,
  },
  {
    name: routeNames.deleteAccount,
    access: "account",
    getComponent: () => require("@screens/Profile/DeleteAccountScreen").default,
  },
];
