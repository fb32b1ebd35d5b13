import { useState } from "react";
import { useTranslation } from "react-i18next";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { api } from "@api";
import ChipGroup from "@components/ChipGroup";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import routeNames from "@utils/routeNames";
import FeedbackResponseRow from "./FeedbackResponseRow";

const FILTERS = ["all", "unhappy"];

const FeedbackResponseListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const responsesQuery = usePagedQuery(
    api.endpoints.listFeedbackResponsesPages,
    { hostelId: useCurrentHostel().id, filter },
  );

  return (
    <Screen
      title={t("feedbackResponses.title")}
      headerActions={
        <IconButton
          icon={TriangleAlert}
          label={t("alerts.title")}
          onPress={() => navigation.navigate(routeNames.alertList)}
        />
      }
    >
      <ChipGroup
        label={t("common.filter")}
        options={FILTERS.map((value) => ({
          value,
          label: t(`feedbackResponses.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={responsesQuery}
        emptyState={
          <EmptyState
            image="emptyInbox"
            title={t(`feedbackResponses.emptyTitles.${filter}`)}
            message={t("feedbackResponses.emptyMessage")}
          />
        }
        renderItem={({ item }) => <FeedbackResponseRow response={item} />}
      />
    </Screen>
  );
};

export default FeedbackResponseListScreen;
