import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import Row from "@components/Row";

/** Shows the `title` and `message` under `textKey`. Unlike ListRow, it never truncates them. */
const ExplanationRow = ({ icon, tone, textKey }) => {
  const { t } = useTranslation();

  return (
    <Row accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={40} />
      <Column isFlexible>
        <AppText weight="medium">{t(`${textKey}.title`)}</AppText>
        <AppText variant="small" color="textSecondary">
          {t(`${textKey}.message`)}
        </AppText>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

export default ExplanationRow;
