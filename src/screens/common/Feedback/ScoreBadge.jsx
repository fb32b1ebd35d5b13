import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import { SCORE_PRESENTATIONS } from "./scorePresentation";

const ScoreBadge = ({ score }) => {
  const { t } = useTranslation();

  return (
    <Badge
      {...SCORE_PRESENTATIONS[score]}
      label={t("feedback.score", { score })}
    />
  );
};

export default ScoreBadge;
