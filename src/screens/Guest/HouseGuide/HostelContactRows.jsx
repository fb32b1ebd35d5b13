import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import { useExternalApps } from "@hooks/useExternalApps";
import routeNames from "@utils/routeNames";

const HostelContactRows = ({ hostel: { phone, contactEmail } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDialer, openMailComposer } = useExternalApps();

  const openStaffChat = () =>
    navigation.popTo(routeNames.tabs, {
      screen: routeNames.inbox,
      params: { segment: "chat" },
    });

  return (
    <RowGroup>
      {phone && (
        <ListRow
          icon={Phone}
          title={t("houseGuide.call")}
          subtitle={phone}
          onPress={() => openDialer(phone)}
        />
      )}
      {contactEmail && (
        <ListRow
          icon={Mail}
          title={t("houseGuide.email")}
          subtitle={contactEmail}
          onPress={() => openMailComposer(contactEmail)}
        />
      )}
      <ListRow
        icon={MessageCircle}
        title={t("houseGuide.chat")}
        onPress={openStaffChat}
      />
    </RowGroup>
  );
};

export default HostelContactRows;
