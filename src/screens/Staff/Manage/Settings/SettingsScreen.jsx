import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import FileUp from "lucide-react-native/icons/file-up";
import Plug from "lucide-react-native/icons/plug";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import Star from "lucide-react-native/icons/star";
import Users from "lucide-react-native/icons/users";
import { useGetHostelSettingsQuery } from "@api";
import Column from "@components/Column";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";
import HostelCard from "../HostelCard";

const SettingsSkeleton = () => (
  <Column gap="lg">
    <Skeleton height={200} />
    <Skeleton width="35%" height={22} />
    <Skeleton height={160} />
    <Skeleton width="35%" height={22} />
    <Skeleton height={160} />
  </Column>
);

/** @param {{ hostel: import("@api/generated/schema").HostelSettings }} props */
const SettingsRows = ({ hostel }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <>
      <HostelCard
        coverImageUrl={hostel.coverImageUrl}
        title={t("hostelProfile.title")}
        subtitle={hostel.name}
        onPress={() => navigate(routeNames.hostelProfileEditor)}
      />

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
        <QueryContent query={settingsQuery} skeleton={<SettingsSkeleton />}>
          {(hostel) => <SettingsRows hostel={hostel} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default SettingsScreen;
