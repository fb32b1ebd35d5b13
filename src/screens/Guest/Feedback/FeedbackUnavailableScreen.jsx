import { useTranslation } from "react-i18next";
import { radii } from "@assets/scales";
import Column from "@components/Column";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { SCORES } from "@screens/common/Feedback/scorePresentation";
import { omitUnconfirmedData } from "@utils/queries";
import { useOpenStaffChat } from "../useOpenStaffChat";

const FeedbackSkeleton = () => (
  <Column gap="lg">
    <Skeleton width="75%" height={34} />
    <Skeleton width="60%" />
    <Row justify="space-between" gap="sm">
      {SCORES.map((score) => (
        <Skeleton key={score} width={50} height={50} radius={radii.pill} />
      ))}
    </Row>
    <Skeleton height={180} />
    <Skeleton height={100} />
  </Column>
);

/** Shows the loading or error state of `query`, or else that there is nothing to answer. */
const FeedbackUnavailableScreen = ({ query }) => {
  const { t } = useTranslation();
  const openStaffChat = useOpenStaffChat();

  return (
    <Screen>
      <ScreenScrollView>
        <QueryContent
          query={omitUnconfirmedData(query)}
          skeleton={<FeedbackSkeleton />}
        >
          {() => (
            <EmptyState
              image="allDone"
              title={t("feedback.unavailableTitle")}
              message={t("feedback.unavailableMessage")}
              action={{
                title: t("feedbackResult.chat"),
                onPress: openStaffChat,
              }}
            />
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default FeedbackUnavailableScreen;
