import { useTranslation } from "react-i18next";
import Copy from "lucide-react-native/icons/copy";
import AppText from "@components/AppText";
import Column from "@components/Column";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import { useCopyText } from "@hooks/useCopyText";

const CopyableValue = ({ label, value }) => {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Row>
      <Column isFlexible>
        <AppText weight="medium">{label}</AppText>
        <AppText variant="small" color="textSecondary" selectable>
          {value}
        </AppText>
      </Column>
      <IconButton
        icon={Copy}
        label={t("pmsConnection.copy", { label })}
        onPress={() => copyText(value)}
      />
    </Row>
  );
};

export default CopyableValue;
