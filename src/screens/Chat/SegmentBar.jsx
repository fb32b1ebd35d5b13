import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import SegmentedControl from "@components/SegmentedControl";
import NotificationsDeniedBanner from "../Notifications/NotificationsDeniedBanner";

/** The top of the Inbox and Community tabs. Takes the props of SegmentedControl. */
const SegmentBar = (controlProps) => (
  <Column gap="sm" style={styles.bar}>
    <NotificationsDeniedBanner />
    <SegmentedControl {...controlProps} />
  </Column>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default SegmentBar;
