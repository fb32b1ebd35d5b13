import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { api } from "@api";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useDevice } from "@hooks/useDevice";
import { useIsOffline } from "@hooks/useIsOffline";
import { useLanguageSync } from "@hooks/useLanguageSync";
import { useTheme } from "@hooks/useTheme";
import { selectToken } from "@redux/slices/sessionSlice";
import InboxPrefetch from "@screens/Guest/Inbox/InboxPrefetch";
import LocalPrefetch from "@screens/Guest/Local/LocalPrefetch";
import AccountDeletionSync from "@screens/Profile/AccountDeletionSync";
import AlertReceiptHandler from "@screens/Staff/Alerts/AlertReceiptHandler";
import routeNames from "@utils/routeNames";
import JoinLinkHandler from "./JoinLinkHandler";
import NotificationHandler from "./NotificationHandler";
import { selectGrantedAccess, selectNavigationKey } from "./routeAccess";
import { useAvailableRoutes } from "./routes";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

function createNavigationTheme({ colors, colorScheme }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

const RootNavigator = () => {
  const { t } = useTranslation();
  const { launchScreen } = useDevice();
  const theme = useTheme();
  const token = useSelector(selectToken);
  const grantedAccess = useSelector(selectGrantedAccess, shallowEqual);
  const navigationKey = useSelector(selectNavigationKey);
  const stackRoutes = useAvailableRoutes().filter((route) => !route.tab);
  const [isReady, setIsReady] = useState(false);

  // This subscription feeds the account selectors of the whole app.
  api.endpoints.getMe.useQuerySubscription(undefined, { skip: !token });
  useLanguageSync();
  useAnnouncement(useIsOffline() && t("common.offlineBanner"));

  function handleReady() {
    setIsReady(true);
    launchScreen.hide();
  }

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={navigationKey}>
          {grantedAccess.includes("guestOrStaff") && (
            <Stack.Screen name={routeNames.tabs} component={TabNavigator} />
          )}
          {stackRoutes.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Group>
      </Stack.Navigator>

      <JoinLinkHandler canJoin={isReady && grantedAccess.includes("account")} />
      <AccountDeletionSync />
      <AlertReceiptHandler />
      {isReady && <NotificationHandler />}
      {grantedAccess.includes("guest") && <InboxPrefetch />}
      {grantedAccess.includes("activeGuest") && <LocalPrefetch />}
    </NavigationContainer>
  );
};

export default RootNavigator;
