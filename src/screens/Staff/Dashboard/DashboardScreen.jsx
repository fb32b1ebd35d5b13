import { useTranslation } from "react-i18next";
import ScanLine from "lucide-react-native/icons/scan-line";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent from "@components/states/QueryContent";
import { useStaffMembership } from "@hooks/useAccount";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { useRefreshAll } from "@hooks/useRefreshAll";
import AvatarButton from "@screens/common/AvatarButton";
import NotificationBell from "@screens/Notifications/NotificationBell";
import NotificationsDeniedBanner from "@screens/Notifications/NotificationsDeniedBanner";
import { formatStayDate, getLocalDate } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import DashboardAlerts from "../Alerts/DashboardAlerts";
import SetupProgressCard from "../Manage/Setup/SetupProgressCard";
import ArrivalsSection from "./ArrivalsSection";
import DashboardSkeleton from "./DashboardSkeleton";
import DashboardTiles from "./DashboardTiles";
import { useDashboardQuery } from "./useDashboardQuery";

const DashboardScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { role, hostel } = useStaffMembership();
  const dashboardQuery = useDashboardQuery();
  const refreshAll = useRefreshAll();
  const isNarrow = useIsNarrowLayout();

  const headerActions = (
    <>
      <IconButton
        icon={ScanLine}
        label={t("checkInQrScanner.title")}
        variant="primary"
        onPress={() => navigation.navigate(routeNames.checkInQrScanner)}
      />
      <NotificationBell />
      <AvatarButton />
    </>
  );

  return (
    <Screen
      hasLargeTitle
      title={t("dashboard.title")}
      overline={joinDetails([
        hostel.name,
        !isNarrow && formatStayDate(getLocalDate(hostel.timezone)),
      ])}
      headerActions={headerActions}
    >
      <ScreenScrollView onRefresh={refreshAll}>
        <NotificationsDeniedBanner />
        <DashboardAlerts />
        <QueryContent query={dashboardQuery} skeleton={<DashboardSkeleton />}>
          {(dashboard) => (
            <>
              <DashboardTiles dashboard={dashboard} />
              {role === "manager" && dashboard.arrivalCount === 0 && (
                <SetupProgressCard />
              )}
              <ArrivalsSection arrivalCount={dashboard.arrivalCount} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default DashboardScreen;
