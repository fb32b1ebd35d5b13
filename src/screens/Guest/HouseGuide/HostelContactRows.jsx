import { useTranslation } from "react-i18next";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import { useExternalApps } from "@hooks/useExternalApps";
import { useOpenStaffChat } from "../useOpenStaffChat";

const HostelContactRows = ({ hostel: { phone, contactEmail } }) => {
  const { t } = useTranslation();
  const openStaffChat = useOpenStaffChat();
  const { openDialer, openMailComposer } = useExternalApps();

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
