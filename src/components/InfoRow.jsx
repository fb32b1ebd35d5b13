import { StyleSheet } from "react-native";
import { sizes } from "@assets/scales";
import AppText from "./AppText";
import Column from "./Column";
import IconTile from "./IconTile";
import Row from "./Row";

/** An icon tile beside a title and a subtitle. Unlike ListRow, it never truncates them. */
const InfoRow = ({ icon, tone, title, subtitle, style }) => (
  <Row accessible style={[styles.row, style]}>
    <IconTile icon={icon} tone={tone} />
    <Column isFlexible style={styles.texts}>
      <AppText weight="medium">{title}</AppText>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  texts: { minHeight: sizes.touchTarget, justifyContent: "center" },
});

export default InfoRow;
