import { useTranslation } from "react-i18next";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import TextCardListSkeleton from "@screens/common/TextCardListSkeleton";
import routeNames from "@utils/routeNames";
import AnnouncementCard from "./AnnouncementCard";
import { useAnnouncementsQuery } from "./useAnnouncementsQuery";

const AnnouncementListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const announcementsQuery = useAnnouncementsQuery();

  return (
    <Screen title={t("announcements.title")}>
      <QueryList
        query={announcementsQuery}
        separator="gap"
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyNotifications"
            title={t("announcements.emptyTitle")}
            message={t("announcements.emptyMessage")}
            action={{
              title: t("common.backToHome"),
              onPress: () =>
                navigation.popTo(routeNames.tabs, { screen: routeNames.home }),
            }}
          />
        }
        renderItem={({ item }) => <AnnouncementCard announcement={item} />}
      />
    </Screen>
  );
};

export default AnnouncementListScreen;
