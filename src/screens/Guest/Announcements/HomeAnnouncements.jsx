import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import SectionHeader from "@components/SectionHeader";
import routeNames from "@utils/routeNames";
import AnnouncementCard from "./AnnouncementCard";
import { useAnnouncementsQuery } from "./useAnnouncementsQuery";

const MAX_SHOWN_COUNT = 2;

const HomeAnnouncements = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const announcements = useAnnouncementsQuery().currentData?.items ?? [];
  if (announcements.length === 0) {
    return null;
  }

  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader
        title={t("announcements.title")}
        actionTitle={
          announcements.length > MAX_SHOWN_COUNT
            ? t("announcements.seeAll")
            : null
        }
        onActionPress={() => navigation.navigate(routeNames.announcementList)}
      />
      {announcements.slice(0, MAX_SHOWN_COUNT).map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg },
});

export default HomeAnnouncements;
