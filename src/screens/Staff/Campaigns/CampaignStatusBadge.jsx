import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import EyeOff from "lucide-react-native/icons/eye-off";
import Send from "lucide-react-native/icons/send";
import Badge from "@components/Badge";
import { getDisplayStatus } from "./campaignStatus";

const BADGES = {
  scheduled: { tone: "warning", icon: Clock },
  sending: { tone: "info", icon: Send },
  sent: { tone: "success", icon: Check },
  failed: { tone: "error", icon: CircleAlert },
  withdrawn: { tone: "neutral", icon: EyeOff },
};

const CampaignStatusBadge = ({ campaign }) => {
  const { t } = useTranslation();
  const status = getDisplayStatus(campaign);

  return <Badge label={t(`campaign.statuses.${status}`)} {...BADGES[status]} />;
};

export default CampaignStatusBadge;
