import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "@assets/scales";

const MIN_FIELD_WIDTH = 136;

/** Places fields side by side, and stacks them when the text is too large for that. */
const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View
          style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
        >
          {field}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  field: { flexGrow: 1 },
});

export default FieldRow;
