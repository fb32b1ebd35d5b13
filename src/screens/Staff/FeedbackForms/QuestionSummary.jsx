import { StyleSheet } from "react-native";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import Row from "@components/Row";

const QuestionSummary = ({
  icon,
  tone,
  label,
  detail,
  errorMessage,
  trailing,
}) => (
  <Row style={styles.row}>
    <IconTile icon={icon} tone={tone} size={sizes.smallButton} />
    <Column isFlexible>
      <AppText weight="medium">{label}</AppText>
      <AppText
        variant="caption"
        color={errorMessage ? "error" : "textSecondary"}
      >
        {errorMessage ?? detail}
      </AppText>
    </Column>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
});

export default QuestionSummary;
