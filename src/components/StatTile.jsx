import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import { useIsLargeText } from "@hooks/useIsLargeText";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import AppText from "./AppText";
import Card from "./Card";
import Column from "./Column";
import IconTile from "./IconTile";

/** Place tiles in a wrapping row. Two fit side by side, unless the text is large. */
const StatTile = ({ icon, tone, value, label, onPress }) => {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const isCompact = isNarrow && !isLargeText;

  return (
    <Card
      onPress={onPress}
      aria-label={`${label}: ${value}`}
      style={[
        styles.tile,
        isCompact && styles.compact,
        isLargeText && styles.fullWidth,
      ]}
    >
      <IconTile icon={icon} tone={tone} size={isCompact ? 32 : undefined} />
      <Column isFlexible>
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  fullWidth: { flexBasis: "100%" },
  compact: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
  },
});

export default StatTile;
