import { ActivityIndicator, StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@assets/scales";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import { useTheme } from "@hooks/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: {
    foreground: "onPrimary",
    background: "primary",
    border: "primary",
  },
  secondary: { foreground: "text", background: "card", border: "border" },
  accent: { foreground: "onAccent", background: "accent", border: "accent" },
  destructive: {
    foreground: "background",
    background: "error",
    border: "error",
  },
  secondaryDestructive: {
    foreground: "error",
    background: "card",
    border: "border",
  },
  disabled: {
    foreground: "textSecondary",
    background: "surface",
    border: "surface",
  },
};

/** When `onPress` returns a promise, the button shows progress until it settles, and shows a rejection in a toast or in its Sheet. */
const Button = ({
  title,
  onPress,
  onError,
  icon,
  variant = "primary",
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  accessibilityLabel = title,
  style,
}) => {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { runAction, isPending } = useAsyncAction(() => onPress(), onError);
  const isBusy = isLoading || isPending;
  const isUnavailable = isDisabled || (requiresConnection && isOffline);
  const { foreground, background, border } =
    VARIANTS[isUnavailable ? "disabled" : variant];
  const pillColors = {
    backgroundColor: colors[background],
    borderColor: colors[border],
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={runAction}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.pill, isSmall && styles.smallPill, pillColors]}>
        <View style={[styles.label, isBusy && styles.hidden]}>
          {icon && <Icon icon={icon} size={18} color={foreground} />}
          <AppText
            variant={isSmall ? "small" : "body"}
            weight="bold"
            color={foreground}
            align="center"
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  pill: {
    minHeight: sizes.button,
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  smallPill: { minHeight: sizes.smallButton, paddingHorizontal: spacing.lg },
  label: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

export default Button;
