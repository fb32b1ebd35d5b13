import { useTranslation } from "react-i18next";
import Flag from "lucide-react-native/icons/flag";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useGetHostelQuery, useUpdateMeMutation } from "@api";
import AppText from "@components/AppText";
import Button from "@components/Button";
import InfoRow from "@components/InfoRow";
import Sheet from "@components/sheets/Sheet";
import { useCurrentHostel } from "@hooks/useAccount";

const RULE_ICONS = {
  respect: HeartHandshake,
  privacy: ShieldCheck,
  spam: MegaphoneOff,
  report: Flag,
};

/** With `onAccepted`, it asks the user to accept the rules and calls that afterwards. */
const CommunityRulesSheet = ({ sheet, onAccepted }) => {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const email = useGetHostelQuery({ id: useCurrentHostel().id }).currentData
    ?.contactEmail;

  async function acceptRules() {
    await updateMe({ body: { communityRulesAccepted: true } }).unwrap();
    sheet.close();
    onAccepted();
  }

  return (
    <Sheet sheet={sheet} title={t("communityRules.title")}>
      {Object.entries(RULE_ICONS).map(([rule, icon]) => (
        <InfoRow
          key={rule}
          icon={icon}
          title={t(`communityRules.${rule}.title`)}
          subtitle={t(`communityRules.${rule}.message`)}
        />
      ))}
      <AppText variant="small" color="textSecondary" selectable>
        {email
          ? t("communityRules.contactEmail", { email })
          : t("communityRules.contact")}
      </AppText>
      {onAccepted && (
        <Button
          title={t("communityRules.accept")}
          requiresConnection
          onPress={acceptRules}
        />
      )}
    </Sheet>
  );
};

export default CommunityRulesSheet;
