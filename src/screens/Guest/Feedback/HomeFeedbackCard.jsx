import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Smile from "lucide-react-native/icons/smile";
import { useListFeedbackFormsQuery, useListFeedbackPromptsQuery } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { useActiveStay } from "@hooks/useAccount";
import ScorePicker from "@screens/common/Feedback/ScorePicker";
import routeNames from "@utils/routeNames";

const PromptCard = ({ title, message, onScorePress }) => (
  <Card tone="info" style={styles.container}>
    <Column gap="xs">
      <SectionHeader title={title} />
      <AppText variant="small" color="textSecondary">
        {message}
      </AppText>
    </Column>
    <ScorePicker background="card" onChange={onScorePress} />
  </Card>
);

const PromptRow = ({ trigger, onPress }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Smile} tone="warning" />}
          title={t("feedback.open")}
          subtitle={t(`feedback.invitations.${trigger}`)}
          onPress={onPress}
        />
      </RowGroup>
    </View>
  );
};

/** One card with the five faces, for a follow-up request or else a due form. Any other open form is a plain row. */
const HomeFeedbackCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stay = useActiveStay();
  const { currentData: prompts } = useListFeedbackPromptsQuery({
    stayId: stay.id,
  });
  // Keeps the forms in the offline cache.
  useListFeedbackFormsQuery({ hostelId: stay.hostelId });

  const prompt = prompts?.items[0];
  const openForm = (initialScore) =>
    navigation.navigate(routeNames.feedback, {
      trigger: prompt.trigger,
      initialScore,
    });

  if (prompts?.followUpAlertId) {
    return (
      <Column gap="md">
        <PromptCard
          title={t("followUpScore.title")}
          message={t("followUpScore.homeMessage")}
          onScorePress={(initialScore) =>
            navigation.navigate(routeNames.followUpScore, { initialScore })
          }
        />
        {prompt && <PromptRow trigger={prompt.trigger} onPress={openForm} />}
      </Column>
    );
  }

  if (!prompt) {
    return null;
  }
  if (prompt.isDue) {
    return (
      <PromptCard
        title={t(`feedback.titles.${prompt.trigger}`)}
        message={t("feedback.homeMessage")}
        onScorePress={openForm}
      />
    );
  }
  return <PromptRow trigger={prompt.trigger} onPress={openForm} />;
};

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg },
});

export default HomeFeedbackCard;
