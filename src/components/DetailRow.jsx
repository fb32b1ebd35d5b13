import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Row from "./Row";

/** A label with its `value`, or with `children` such as a Badge. A value that does not fit moves below the label. */
const DetailRow = ({ label, value, children }) => (
  <Row justify="space-between" style={styles.row}>
    <AppText color="textSecondary" style={styles.text}>
      {label}
    </AppText>
    {children ?? (
      <AppText weight="medium" selectable style={styles.text}>
        {value}
      </AppText>
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", rowGap: 0 },
  text: { flexShrink: 1 },
});

export default DetailRow;
