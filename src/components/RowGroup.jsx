import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import Card from "./Card";
import Divider from "./Divider";

/** Draws dividers between its rows, inside a card unless `isPlain`. */
const RowGroup = ({ tone, isPlain = false, children, ...viewProps }) => {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

  if (isPlain) {
    return <View {...viewProps}>{rows}</View>;
  }
  return (
    <Card tone={tone} style={styles.card} {...viewProps}>
      {rows}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});

export default RowGroup;
