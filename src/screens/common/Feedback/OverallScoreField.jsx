import { useTranslation } from "react-i18next";
import FieldFrame from "@components/form/FieldFrame";
import { useFormField } from "@hooks/useFormField";
import ScorePicker from "./ScorePicker";

const OverallScoreField = () => {
  const { t } = useTranslation();
  const field = useFormField({ name: "overallScore", isRequired: true });
  const errorMessage = field.errorMessage && t("feedback.scoreRequired");

  return (
    <FieldFrame field={{ ...field, errorMessage }}>
      <ScorePicker value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
};

export default OverallScoreField;
