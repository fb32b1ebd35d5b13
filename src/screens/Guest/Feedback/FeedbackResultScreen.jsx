import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRecordReviewOpenMutation } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import Illustration from "@components/Illustration";
import PageIntro from "@components/PageIntro";
import Row from "@components/Row";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { useCurrentHostel, useMe } from "@hooks/useAccount";
import { useCopyText } from "@hooks/useCopyText";
import { useExternalApps } from "@hooks/useExternalApps";
import ScoreStars from "@screens/common/Feedback/ScoreStars";
import routeNames from "@utils/routeNames";
import { getFirstName } from "@utils/text";
import { useOpenStaffChat } from "../useOpenStaffChat";

// In a lower window, the full-size picture would push the rating card below the footer.
const MIN_REGULAR_HEIGHT = 760;
const COMPACT_ILLUSTRATION_WIDTH = 148;

function getOutcome({ unhappy, reviewUrl }) {
  if (unhappy) {
    return "unhappy";
  }
  return reviewUrl ? "review" : "neutral";
}

const RatingCard = ({ result: { score, comment, reviewUrl } }) => {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText weight="medium">{t("feedbackResult.yourRating")}</AppText>
        </Column>
        <ScoreStars score={score} />
      </Row>
      {Boolean(comment) && (
        <AppText color="textSecondary">
          {t("feedback.quote", { text: comment })}
        </AppText>
      )}
      {Boolean(comment && reviewUrl) && (
        <Button
          title={t("feedbackResult.copyComment")}
          icon={Copy}
          variant="secondary"
          isSmall
          onPress={() => copyText(comment)}
        />
      )}
    </Card>
  );
};

const ResultButtons = ({ result: { responseId, unhappy, reviewUrl } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openUrl } = useExternalApps();
  const openStaffChat = useOpenStaffChat();
  const [recordReviewOpen] = useRecordReviewOpenMutation();

  function openReviewSite() {
    // Not awaited: a failed count must not keep the guest from the review site.
    recordReviewOpen({ id: responseId });
    return openUrl(reviewUrl);
  }

  return (
    <>
      {unhappy && (
        <Button
          title={t("feedbackResult.chat")}
          icon={MessageCircle}
          onPress={openStaffChat}
        />
      )}
      {Boolean(reviewUrl) && (
        <Button
          title={t("feedbackResult.share")}
          icon={ExternalLink}
          onPress={openReviewSite}
        />
      )}
      <Button
        title={t("common.backToHome")}
        variant={unhappy || reviewUrl ? "secondary" : "primary"}
        onPress={() =>
          navigation.popTo(routeNames.tabs, { screen: routeNames.home })
        }
      />
    </>
  );
};

/** @param {{ route: { params: import("@api/generated/schema").FollowUpScore } }} props */
const FeedbackResultScreen = ({ route: { params: result } }) => {
  const { t } = useTranslation();
  const name = getFirstName(useMe().user.displayName);
  const hostelName = useCurrentHostel().name;
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  return (
    <Screen footer={<ResultButtons result={result} />}>
      <ScreenScrollView>
        <Illustration
          name={result.unhappy ? "emptyChat" : "allDone"}
          width={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined}
        />
        <View style={styles.intro}>
          <PageIntro
            align="center"
            title={t(
              result.unhappy ? "feedbackResult.sorry" : "feedbackResult.thanks",
              { name },
            )}
            message={t(`feedbackResult.messages.${getOutcome(result)}`, {
              hostelName,
            })}
          />
        </View>
        <RatingCard result={result} />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

export default FeedbackResultScreen;
