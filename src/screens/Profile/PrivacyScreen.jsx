import { useTranslation } from "react-i18next";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Users from "lucide-react-native/icons/users";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import BlockedUserList from "@screens/Community/BlockedUserList";
import ExplanationRow from "./ExplanationRow";
import PrivacyLinks from "./PrivacyLinks";

const PrivacyScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen title={t("privacy.title")}>
      <ScreenScrollView>
        <SectionHeader title={t("privacy.visibility")} />
        <RowGroup>
          <ExplanationRow icon={Users} textKey="privacy.guests" />
          <ExplanationRow icon={ConciergeBell} textKey="privacy.staff" />
        </RowGroup>

        <SectionHeader title={t("privacy.blockedUsers")} />
        <BlockedUserList />

        <PrivacyLinks />
      </ScreenScrollView>
    </Screen>
  );
};

export default PrivacyScreen;
