import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import FileUp from "lucide-react-native/icons/file-up";
import Plug from "lucide-react-native/icons/plug";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import Star from "lucide-react-native/icons/star";
import Users from "lucide-react-native/icons/users";
import { useGetHostelSettingsQuery } from "@api";
import images from "@assets/images";
import { spacing } from "@assets/scales";
import Card from "@components/Card";
import ContentImage from "@components/ContentImage";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import DetailSkeleton from "@components/states/DetailSkeleton";
import QueryContent from "@components/states/QueryContent";
import { useCurrentHostel } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";

/** @param {{ hostel: import("@api/generated/schema").HostelSettings }} props */
const SettingsRows = ({ hostel }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <>
      <Card style={styles.profileCard}>
        <ContentImage
          imageUrl={hostel.coverImageUrl}
          defaultImage={images.defaultHostelCover}
          style={styles.cover}
        />
        <View style={styles.profileRow}>
          <ListRow
            title={t("hostelProfile.title")}
            subtitle={hostel.name}
            onPress={() => navigate(routeNames.hostelProfileEditor)}
          />
        </View>
      </Card>

      <SectionHeader title={t("settings.forGuests")} />
      <RowGroup>
        <ListRow
          icon={BookOpen}
          title={t("houseGuideEditor.title")}
          onPress={() => navigate(routeNames.houseGuideEditor)}
        />
        <ListRow
          icon={Star}
          title={t("reviewUrl.title")}
          value={t(hostel.reviewUrl ? "settings.linked" : "settings.notLinked")}
          onPress={() => navigate(routeNames.reviewUrlEditor)}
        />
        <ListRow
          icon={QrCodeIcon}
          title={t("poster.title")}
          onPress={() => navigate(routeNames.poster)}
        />
      </RowGroup>

      <SectionHeader title={t("settings.forReception")} />
      <RowGroup>
        <ListRow
          icon={Users}
          title={t("team.title")}
          onPress={() => navigate(routeNames.team)}
        />
        <ListRow
          icon={Plug}
          title={t("pmsConnection.title")}
          value={t(
            hostel.pmsConnected
              ? "settings.connected"
              : "settings.notConnected",
          )}
          onPress={() => navigate(routeNames.pmsConnection)}
        />
        <ListRow
          icon={FileUp}
          title={t("bookingImport.title")}
          onPress={() => navigate(routeNames.bookingImport)}
        />
      </RowGroup>
    </>
  );
};

const SettingsScreen = () => {
  const { t } = useTranslation();
  const settingsQuery = useGetHostelSettingsQuery({
    id: useCurrentHostel().id,
  });

  return (
    <Screen title={t("manage.sections.settings")}>
      <ScreenScrollView onRefresh={settingsQuery.refetch}>
        <QueryContent query={settingsQuery} skeleton={<DetailSkeleton />}>
          {(hostel) => <SettingsRows hostel={hostel} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  profileCard: { gap: 0, padding: 0, overflow: "hidden" },
  cover: { aspectRatio: 2.6 },
  profileRow: { paddingHorizontal: spacing.lg },
});

export default SettingsScreen;
