import { StyleSheet } from "react-native";
import { sizes } from "@assets/scales";
import { useAsyncAction } from "@hooks/useAsyncAction";
import AppText from "./AppText";
import Touchable from "./Touchable";

const TextButton = ({
  title,
  onPress,
  variant = "body",
  color = "info",
  accessibilityLabel,
  style,
}) => {
  const { runAction, isPending } = useAsyncAction(() => onPress());

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isPending}
      onPress={runAction}
      style={[styles.touchTarget, style]}
    >
      <AppText
        variant={variant}
        weight="medium"
        color={isPending ? "textSecondary" : color}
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
