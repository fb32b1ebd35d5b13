import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/scales";

/** Stacks its children. `gap` is a key of spacing. `isFlexible` takes the parent's remaining space. */
const Column = ({ gap, align, isFlexible = false, style, ...viewProps }) => (
  <View
    style={[
      { gap: spacing[gap], alignItems: align },
      isFlexible && styles.flexible,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

export default Column;
