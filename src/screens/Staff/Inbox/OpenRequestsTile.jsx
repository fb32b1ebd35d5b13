import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import StatTile from "@components/StatTile";
import routeNames from "@utils/routeNames";

const OpenRequestsTile = ({ dashboard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StatTile
      icon={ConciergeBell}
      value={dashboard.openRequestCount}
      label={t("staffInbox.openRequests")}
      onPress={() =>
        navigation.navigate(routeNames.staffInbox, {
          segment: "requests",
          filter: "active",
        })
      }
    />
  );
};

export default OpenRequestsTile;
