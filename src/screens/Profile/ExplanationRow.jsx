import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import InfoRow from "@components/InfoRow";

/** Shows the `title` and `message` under `textKey`. */
const ExplanationRow = ({ icon, tone, textKey }) => {
  const { t } = useTranslation();

  return (
    <InfoRow
      icon={icon}
      tone={tone}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.message`)}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

export default ExplanationRow;
