import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import { useListFeedbackFormsQuery } from "@api";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import TextCardListSkeleton from "@screens/common/TextCardListSkeleton";
import routeNames from "@utils/routeNames";
import FeedbackFormCard from "./FeedbackFormCard";

const FeedbackFormListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const formsQuery = useListFeedbackFormsQuery({
    hostelId: useCurrentHostel().id,
  });

  const openNewForm = () => navigation.navigate(routeNames.feedbackFormEditor);

  return (
    <Screen
      title={t("feedbackForms.title")}
      headerActions={
        <IconButton
          icon={Plus}
          label={t("feedbackForms.new")}
          variant="primary"
          onPress={openNewForm}
        />
      }
      footer={
        <Button
          title={t("feedbackResponses.open")}
          variant="secondary"
          onPress={() => navigation.navigate(routeNames.feedbackResponseList)}
        />
      }
    >
      <QueryList
        query={formsQuery}
        separator="gap"
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyInbox"
            title={t("feedbackForms.emptyTitle")}
            message={t("feedbackForms.emptyMessage")}
            action={{
              title: t("feedbackForms.createFirst"),
              onPress: openNewForm,
            }}
          />
        }
        renderItem={({ item }) => <FeedbackFormCard feedbackForm={item} />}
      />
    </Screen>
  );
};

export default FeedbackFormListScreen;
