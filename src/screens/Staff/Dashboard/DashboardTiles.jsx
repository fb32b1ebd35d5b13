import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import IdCard from "lucide-react-native/icons/id-card";
import Luggage from "lucide-react-native/icons/luggage";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import RefreshCwOff from "lucide-react-native/icons/refresh-cw-off";
import Unplug from "lucide-react-native/icons/unplug";
import { spacing } from "@assets/scales";
import StatTile from "@components/StatTile";
import routeNames from "@utils/routeNames";
import OpenRequestsTile from "../Inbox/OpenRequestsTile";

/** The tile shows the most urgent sync status. */
function getPmsTile({
  isConnected,
  failedCount,
  pendingCount,
  syncedTodayCount,
}) {
  if (failedCount > 0) {
    return {
      status: "failed",
      value: failedCount,
      icon: RefreshCwOff,
      tone: "error",
    };
  }
  if (!isConnected) {
    return {
      status: "notConnected",
      value: pendingCount,
      icon: Unplug,
      tone: "neutral",
    };
  }
  if (pendingCount > 0) {
    return {
      status: "pending",
      value: pendingCount,
      icon: RefreshCw,
      tone: "warning",
    };
  }
  return {
    status: "synced",
    value: syncedTodayCount,
    icon: RefreshCw,
    tone: "success",
  };
}

/** @param {{ dashboard: import("@api/generated/schema").Dashboard }} props */
const DashboardTiles = ({ dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status: pmsStatus, ...pmsTileProps } = getPmsTile(dashboard.pms);

  return (
    <View style={styles.grid}>
      <StatTile
        icon={Luggage}
        value={dashboard.arrivalCount}
        label={t("dashboard.arrivals")}
        onPress={() => navigation.navigate(routeNames.bookingList)}
      />
      <StatTile
        icon={IdCard}
        tone="warning"
        value={dashboard.pendingCheckInCount}
        label={t("checkInStatus.submitted")}
        onPress={() => navigation.navigate(routeNames.checkInList)}
      />
      <OpenRequestsTile dashboard={dashboard} />
      <StatTile
        {...pmsTileProps}
        label={t(`dashboard.pms.${pmsStatus}`)}
        onPress={() =>
          navigation.navigate(routeNames.pmsSyncList, {
            filter: pmsStatus === "failed" ? "failed" : "all",
          })
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

export default DashboardTiles;
