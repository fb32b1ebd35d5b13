import { View } from "react-native";
import { radii, sizes, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "./AppText";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

const Segment = ({ option, isSelected, onPress }) => {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "textSecondary";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Row
        gap="sm"
        justify="center"
        style={[styles.segment, isSelected && styles.selectedSegment]}
      >
        {option.icon && <Icon icon={option.icon} size={16} color={color} />}
        <AppText
          variant="small"
          weight="medium"
          color={color}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {option.label}
        </AppText>
        <CountBadge count={option.badgeCount} />
      </Row>
    </Touchable>
  );
};

/** Selects one of `options`, each `{ value, label, icon?, badgeCount? }`. */
const SegmentedControl = ({ options, value, onChange, label, style }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

export default SegmentedControl;
