import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import { useIsLargeText } from "@hooks/useIsLargeText";
import AppText from "./AppText";
import Card from "./Card";
import Column from "./Column";
import IconTile from "./IconTile";

/** Place tiles in a wrapping row. Two fit side by side from a width of 360. */
const StatTile = ({ icon, tone, value, label, onPress }) => {
  const isLargeText = useIsLargeText();

  return (
    <Card
      onPress={onPress}
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <IconTile icon={icon} tone={tone} />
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
  tile: {
    flexGrow: 1,
    flexBasis: 158,
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
  },
});

export default StatTile;
