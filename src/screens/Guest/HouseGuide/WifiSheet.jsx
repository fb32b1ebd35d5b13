import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { useGetHostelQuery } from "@api";
import { radii, sizes } from "@assets/scales";
import Column from "@components/Column";
import Sheet from "@components/sheets/Sheet";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import routeNames from "@utils/routeNames";
import { useOpenStaffChat } from "../useOpenStaffChat";
import WifiCredentials from "./WifiCredentials";

const WifiSkeleton = () => (
  <Column gap="lg" align="center">
    <Skeleton width={160} height={160} />
    <Skeleton height={136} />
    <Skeleton height={sizes.button} radius={radii.pill} />
  </Column>
);

const WifiSheet = ({ sheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStaffChat = useOpenStaffChat();
  const hostelQuery = useGetHostelQuery({ id: useCurrentHostel().id });

  function closeAndOpenCheckIn() {
    sheet.close();
    navigation.navigate(routeNames.checkIn);
  }

  function closeAndOpenChat() {
    sheet.close();
    openStaffChat();
  }

  function renderContent(hostel) {
    if (hostel.wifiName) {
      return <WifiCredentials hostel={hostel} />;
    }
    if (hostel.hasWifi) {
      return (
        <EmptyState
          image="locked"
          title={t("wifi.lockedTitle")}
          message={t("wifi.lockedMessage")}
          action={{
            title: t("wifi.openCheckIn"),
            onPress: closeAndOpenCheckIn,
          }}
        />
      );
    }
    return (
      <EmptyState
        image="offline"
        title={t("wifi.missingTitle")}
        message={t("wifi.missingMessage")}
        action={{
          title: t("home.askStaff"),
          onPress: closeAndOpenChat,
        }}
      />
    );
  }

  return (
    <Sheet sheet={sheet} title={t("home.wifi")}>
      <QueryContent query={hostelQuery} skeleton={<WifiSkeleton />}>
        {renderContent}
      </QueryContent>
    </Sheet>
  );
};

export default WifiSheet;
