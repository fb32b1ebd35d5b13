import { StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, spacing } from "@assets/scales";
import { useTheme } from "@hooks/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";

const Badge = ({ label, tone = "neutral", icon, style }) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText
        variant="caption"
        weight="medium"
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});

export default Badge;
