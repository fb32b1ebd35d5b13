import { StyleSheet } from "react-native";
import { sizes } from "@assets/scales";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import AppText from "./AppText";
import Touchable from "./Touchable";

const TextButton = ({
  title,
  onPress,
  variant = "body",
  color = "info",
  requiresConnection = false,
  accessibilityLabel,
  style,
}) => {
  const { runAction, isPending } = useAsyncAction(() => onPress());
  const isOffline = useIsOffline();
  const isDisabled = isPending || (requiresConnection && isOffline);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={runAction}
      style={[styles.touchTarget, style]}
    >
      <AppText
        variant={variant}
        weight="medium"
        color={isDisabled ? "textSecondary" : color}
        align="center"
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
  },
});

export default TextButton;
