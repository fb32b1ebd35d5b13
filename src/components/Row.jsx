import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/scales";

/** Lays out its children side by side, vertically centred. `gap` is a key of spacing. */
const Row = ({ gap = "md", justify, style, ...viewProps }) => (
  <View
    style={[styles.row, { gap: spacing[gap], justifyContent: justify }, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});

export default Row;
