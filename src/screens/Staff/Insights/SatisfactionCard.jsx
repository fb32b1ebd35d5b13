import round from "lodash/round";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Notice from "@components/Notice";
import Row from "@components/Row";
import TextButton from "@components/TextButton";
import routeNames from "@utils/routeNames";
import { formatScore } from "./figureFormats";
import ScoreChart from "./ScoreChart";

/** Renders nothing for a change that rounds to zero. */
const ScoreChangeBadge = ({ change }) => {
  if (round(change, 1) === 0) {
    return null;
  }
  return change > 0 ? (
    <Badge tone="success" icon={TrendingUp} label={`+${formatScore(change)}`} />
  ) : (
    <Badge tone="error" icon={TrendingDown} label={formatScore(change)} />
  );
};

/** @param {{ insights: import("@api/generated/schema").Insights }} props */
const SatisfactionCard = ({ insights: { current, previous, scoreSeries } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (current.averageScore === null) {
    return (
      <Notice
        title={t("insights.satisfaction")}
        message={t("insights.noAnswers")}
      />
    );
  }
  return (
    <Card>
      <ActionRow
        action={
          <TextButton
            variant="small"
            title={t("insights.answerCount", { count: current.responseCount })}
            onPress={() => navigation.navigate(routeNames.feedbackResponseList)}
          />
        }
      >
        <AppText variant="small" color="textSecondary">
          {t("insights.satisfaction")}
        </AppText>
        <Row gap="sm">
          <AppText variant="display">
            {formatScore(current.averageScore)}
          </AppText>
          {previous.averageScore !== null && (
            <ScoreChangeBadge
              change={current.averageScore - previous.averageScore}
            />
          )}
        </Row>
      </ActionRow>
      <ScoreChart series={scoreSeries} />
    </Card>
  );
};

export default SatisfactionCard;
