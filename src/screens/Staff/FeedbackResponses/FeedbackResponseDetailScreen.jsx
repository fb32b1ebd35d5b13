import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useGetFeedbackResponseQuery } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import PersonHeader from "@components/PersonHeader";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import { SCORE_PRESENTATIONS } from "@screens/common/Feedback/scorePresentation";
import ScoreStars from "@screens/common/Feedback/ScoreStars";
import { getDisplayLabel } from "@screens/common/Feedback/standardQuestions";
import { formatLocalDateTime } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";

const AnswerRow = ({ question, answer }) => {
  const { t } = useTranslation();
  const label = getDisplayLabel(question.label);

  if (!answer) {
    return <ListRow title={label} value={t("feedbackResponses.skipped")} />;
  }
  if (question.type === "rating") {
    return <ListRow title={label} badge={<ScoreStars score={answer} />} />;
  }
  return (
    <Column gap="xs" style={styles.textAnswer}>
      <AppText weight="medium">{label}</AppText>
      <AppText selectable>{t("feedback.quote", { text: answer })}</AppText>
    </Column>
  );
};

/** @param {{ response: import("@api/generated/schema").FeedbackResponse }} props */
const ResponseDetail = ({ response }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const { overallScore, questions, answers } = response;

  return (
    <>
      <PersonHeader
        name={response.guestName ?? t("common.deletedUser")}
        subtitle={joinDetails([
          response.room,
          t(`feedback.triggers.${response.trigger}`),
          formatLocalDateTime(response.createdAt, timezone),
        ])}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile {...SCORE_PRESENTATIONS[overallScore]} isRound />}
          title={t(`feedback.scoreNames.${overallScore}`)}
          subtitle={t("feedback.score", { score: overallScore })}
          trailing={<ScoreStars score={overallScore} />}
        />
      </RowGroup>
      {questions.length > 0 && (
        <RowGroup>
          {questions.map((question) => (
            <AnswerRow
              key={question.id}
              question={question}
              answer={answers[question.id]}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

const FeedbackResponseDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const responseQuery = useGetFeedbackResponseQuery({
    id: route.params.responseId,
  });
  const stayId = responseQuery.currentData?.stayId;

  return (
    <Screen
      title={t("feedbackResponses.detailTitle")}
      footer={
        stayId && (
          <Button
            title={t("alerts.openGuest")}
            onPress={() =>
              navigation.navigate(
                routeNames.guestDetail,
                { stayId },
                { pop: true },
              )
            }
          />
        )
      }
    >
      <ScreenScrollView onRefresh={responseQuery.refetch}>
        <QueryContent query={responseQuery} skeleton={<DetailSkeleton />}>
          {(response) => <ResponseDetail response={response} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  textAnswer: { paddingVertical: spacing.md },
});

export default FeedbackResponseDetailScreen;
