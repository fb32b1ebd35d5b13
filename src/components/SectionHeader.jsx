import { StyleSheet } from "react-native";
import { spacing } from "@assets/scales";
import AppText from "./AppText";
import Row from "./Row";
import TextButton from "./TextButton";

const SectionHeader = ({ title, actionTitle, onActionPress }) => (
  <Row
    justify="space-between"
    style={Boolean(actionTitle) && styles.withAction}
  >
    <AppText
      variant="heading"
      role="heading"
      aria-level={2}
      style={styles.title}
    >
      {title}
    </AppText>
    {Boolean(actionTitle) && (
      <TextButton title={actionTitle} variant="small" onPress={onActionPress} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Offsets the action's touch target, so that headers with and without one take the same space.
  withAction: { marginVertical: -spacing.md },
});

export default SectionHeader;
