import { useContext } from "react";
import { StatusBar, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { spacing } from "@assets/scales";
import { useIsOffline } from "@hooks/useIsOffline";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import OfflineBanner from "./OfflineBanner";
import ScreenHeader from "./ScreenHeader";

/**
 * The frame of every screen: safe area, status bar, offline banner, header and footer.
 * @param {boolean} [props.hasLargeTitle] For a tab. `overline` is the line above that title.
 * @param {boolean} [props.hasHero] No header: the content starts with a picture under the status bar.
 * @param {React.ReactNode} [props.footer] Stays above the keyboard and the home indicator.
 */
const Screen = ({
  title,
  overline,
  headerActions,
  hasLargeTitle = false,
  hasHero = false,
  hasHeader = !hasHero,
  footer,
  background = "background",
  children,
}) => {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;

  const hasDarkTop = hasHero || isOffline || colorScheme === "dark";
  const bottomInset = isInsideTab ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: hasHero || isOffline ? 0 : insets.top,
    paddingBottom: bottomInset,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.flexible, { backgroundColor: colors[background] }]}
    >
      {isFocused && (
        <StatusBar barStyle={hasDarkTop ? "light-content" : "dark-content"} />
      )}
      {isOffline && <OfflineBanner topInset={insets.top} />}
      <View style={[styles.flexible, safeAreaPadding]}>
        {hasHeader && (
          <ScreenHeader
            title={title}
            overline={overline}
            hasLargeTitle={hasLargeTitle}
            actions={headerActions}
          />
        )}
        <View style={styles.flexible}>{children}</View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  flexible: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

export default Screen;
