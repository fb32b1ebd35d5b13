import { ScrollView, View } from "react-native";
import { radii, sizes, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

const Chip = ({ label, icon, isSelected, onPress }) => {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Row gap="sm" style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText variant="small" weight="medium" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
};

/**
 * Selects one of `options`, each `{ value, label, icon? }`.
 * It scrolls from edge to edge with its own screen margin, unless `isWrapping`.
 */
const ChipGroup = ({ options, value, onChange, label, isWrapping = false }) => {
  const styles = useStyles();

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapping ? styles.wrapping : styles.scrolling]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (isWrapping) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: "row", columnGap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  scrolling: { paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    minHeight: sizes.smallButton,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));

export default ChipGroup;
