import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import { useCurrentHostel } from "@hooks/useAccount";
import {
  MAX_SCORE,
  MIN_GOOD_SCORE,
} from "@screens/common/Feedback/scorePresentation";
import { getDisplayLabel } from "@screens/common/Feedback/standardQuestions";
import { formatShortDate } from "@utils/dates";
import { formatShortMoney } from "@utils/money";
import BarListCard from "./BarListCard";
import { formatScore } from "./figureFormats";
import FigureTiles from "./FigureTiles";
import SatisfactionCard from "./SatisfactionCard";

/** @param {{ insights: import("@api/generated/schema").Insights }} props */
const InsightsReport = ({ insights }) => {
  const { t } = useTranslation();
  const { currency } = useCurrentHostel();
  const { previous, questionScores, bestSellers } = insights;

  const questionBars = questionScores.map(
    ({ label, averageScore, answerCount }) => ({
      key: label,
      label: getDisplayLabel(label),
      detail: t("insights.ratingCount", { count: answerCount }),
      value: formatScore(averageScore),
      ratio: averageScore / MAX_SCORE,
      color: averageScore >= MIN_GOOD_SCORE ? "info" : "rating",
    }),
  );
  const offerBars = bestSellers.map(
    ({ offerId, title, quantity, revenueMinor }) => ({
      key: offerId,
      label: title,
      detail: t("insights.soldCount", { count: quantity }),
      value: formatShortMoney({ amountMinor: revenueMinor, currency }),
      ratio: revenueMinor > 0 ? revenueMinor / bestSellers[0].revenueMinor : 0,
      color: "info",
    }),
  );

  return (
    <>
      <SatisfactionCard insights={insights} />
      <FigureTiles insights={insights} />
      <BarListCard title={t("insights.byQuestion")} bars={questionBars} />
      <BarListCard title={t("insights.bestSellers")} bars={offerBars} />
      <AppText variant="small" color="textSecondary" align="center">
        {t("insights.comparedWith", {
          start: formatShortDate(previous.startDate),
          end: formatShortDate(previous.endDate),
        })}
      </AppText>
    </>
  );
};

export default InsightsReport;
