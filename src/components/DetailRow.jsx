import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Row from "./Row";

/** A label with its `value`, or with `children` such as a Badge. */
const DetailRow = ({ label, value, valueColor, children }) => (
  <Row justify="space-between">
    <AppText color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    {children ?? (
      <AppText
        weight="medium"
        color={valueColor}
        align="right"
        selectable
        style={styles.value}
      >
        {value}
      </AppText>
    )}
  </Row>
);

const styles = StyleSheet.create({
  label: { maxWidth: "65%" },
  value: { flex: 1 },
});

export default DetailRow;
