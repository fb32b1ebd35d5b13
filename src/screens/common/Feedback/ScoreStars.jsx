import { useTranslation } from "react-i18next";
import Row from "@components/Row";
import RatingStar from "./RatingStar";
import { SCORES } from "./scorePresentation";

const ScoreStars = ({ score, size = 18 }) => {
  const { t } = useTranslation();

  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t("feedback.score", { score })}
    >
      {SCORES.map((starScore) => (
        <RatingStar key={starScore} size={size} isFilled={starScore <= score} />
      ))}
    </Row>
  );
};

export default ScoreStars;
