import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import UserPlus from "lucide-react-native/icons/user-plus";
import Wifi from "lucide-react-native/icons/wifi";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { useSheet } from "@hooks/useSheet";
import routeNames from "@utils/routeNames";
import DeskWifiSheet from "./DeskWifiSheet";

const DeskShortcuts = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const wifiSheet = useSheet();

  return (
    <>
      <SectionHeader title={t("manage.desk.heading")} />
      <RowGroup>
        <ListRow
          icon={UserPlus}
          title={t("manualBooking.title")}
          onPress={() => navigate(routeNames.manualBooking)}
        />
        <ListRow
          icon={Wifi}
          title={t("manage.desk.wifi")}
          onPress={wifiSheet.open}
        />
        <ListRow
          icon={QrCodeIcon}
          title={t("poster.title")}
          onPress={() => navigate(routeNames.poster)}
        />
        <ListRow
          icon={MessageSquareText}
          title={t("replyTemplates.title")}
          onPress={() => navigate(routeNames.replyTemplateList)}
        />
      </RowGroup>
      <DeskWifiSheet sheet={wifiSheet} />
    </>
  );
};

export default DeskShortcuts;
