import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Column from "@components/Column";
import Touchable from "@components/Touchable";
import ScoreBadge from "@screens/common/Feedback/ScoreBadge";
import { formatTimeAgo } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";

/** @param {{ response: import("@api/generated/schema").FeedbackResponse }} props */
const FeedbackResponseRow = ({ response }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = response.guestName ?? t("common.deletedUser");

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(routeNames.feedbackResponseDetail, {
          responseId: response.id,
        })
      }
      style={styles.row}
    >
      <Avatar name={name} />
      <Column isFlexible gap="xs">
        <ActionRow action={<ScoreBadge score={response.overallScore} />}>
          <AppText weight="medium" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([
              t(`feedback.triggers.${response.trigger}`),
              formatTimeAgo(response.createdAt),
            ])}
          </AppText>
        </ActionRow>
        {Boolean(response.comment) && (
          <AppText numberOfLines={3}>
            {t("feedback.quote", { text: response.comment })}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
});

export default FeedbackResponseRow;
