import { StyleSheet } from "react-native";
import { radii, sizes } from "@assets/scales";
import { useTheme } from "@hooks/useTheme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  surface: { foreground: "text", background: "surface" },
  primary: { foreground: "onPrimary", background: "primary" },
  overImage: { foreground: "black", background: "white" },
  plain: { foreground: "textSecondary", background: "transparent" },
};

const IconButton = ({
  icon,
  label,
  onPress,
  variant = "surface",
  isDisabled = false,
  children,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={22} color={foreground} />
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});

export default IconButton;
