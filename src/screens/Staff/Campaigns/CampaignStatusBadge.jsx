import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Send from "lucide-react-native/icons/send";
import Badge from "@components/Badge";

const BADGES = {
  scheduled: { tone: "warning", icon: Clock },
  sending: { tone: "info", icon: Send },
  sent: { tone: "success", icon: Check },
  failed: { tone: "error", icon: CircleAlert },
};

const CampaignStatusBadge = ({ campaign }) => {
  const { t } = useTranslation();
  const status = campaign.isSending ? "sending" : campaign.status;

  return <Badge label={t(`campaign.statuses.${status}`)} {...BADGES[status]} />;
};

export default CampaignStatusBadge;
