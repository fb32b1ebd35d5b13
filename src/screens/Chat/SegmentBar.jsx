import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import SegmentedControl from "@components/SegmentedControl";

/** The top of the Inbox and Community tabs. Takes the props of SegmentedControl. */
const SegmentBar = (controlProps) => (
  <SegmentedControl style={styles.bar} {...controlProps} />
);

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

export default SegmentBar;
