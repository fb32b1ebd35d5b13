import { useEffect } from "react";
import { ScrollView, StatusBar } from "react-native";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { api } from "@api";
import { spacing } from "@assets/scales";
import EmptyState from "@components/states/EmptyState";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useDevice } from "@hooks/useDevice";
import { useIsOffline } from "@hooks/useIsOffline";
import { createThemedStyles, useTheme } from "@hooks/useTheme";

/** The error boundary's fallback. It renders outside the navigator, which Screen and ScreenScrollView need. */
const CrashScreen = ({ onReset }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { launchScreen } = useDevice();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  useAnnouncement(t("crash.title"));

  // After an error in the first render, the launch screen still covers the app.
  useEffect(() => {
    launchScreen.hide();
  }, [launchScreen]);

  function restartApp() {
    // A cached response may have caused the error. Offline, the cache cannot be refilled, so it stays.
    if (!isOffline) {
      dispatch(api.util.resetApiState());
    }
    onReset();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar
        barStyle={colorScheme === "dark" ? "light-content" : "dark-content"}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          image="error"
          title={t("crash.title")}
          message={t("crash.message")}
          action={{
            title: t("crash.restart"),
            icon: RotateCw,
            onPress: restartApp,
          }}
        />
      </ScrollView>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));

export default CrashScreen;
