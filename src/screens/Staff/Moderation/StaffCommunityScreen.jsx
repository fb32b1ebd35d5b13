import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Flag from "lucide-react-native/icons/flag";
import IconButton from "@components/IconButton";
import CommunityScreen from "@screens/Community/CommunityScreen";
import routeNames from "@utils/routeNames";
import OpenReportBadge from "./OpenReportBadge";

const StaffCommunityScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <CommunityScreen
      moderationButton={
        <IconButton
          icon={Flag}
          label={t("reportList.title")}
          onPress={() => navigation.navigate(routeNames.reportList)}
        >
          <OpenReportBadge style={styles.badge} />
        </IconButton>
      }
    />
  );
};

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -2, right: -2 },
});

export default StaffCommunityScreen;
