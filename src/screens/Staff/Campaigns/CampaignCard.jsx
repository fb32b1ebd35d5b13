import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import IconText from "@components/IconText";
import Row from "@components/Row";
import { formatLocalDateTime } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import CampaignStatusBadge from "./CampaignStatusBadge";

/** @param {{ campaign: import("@api/generated/schema").Campaign, timezone: string }} props */
const CampaignCard = ({ campaign, timezone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSent = campaign.status === "sent";
  const details = joinDetails([
    t(`campaign.audiences.${campaign.audience}`),
    isSent &&
      t("campaignList.recipientCount", { count: campaign.recipientCount }),
    isSent &&
      campaign.skippedCount > 0 &&
      t("campaignList.skippedCount", { count: campaign.skippedCount }),
  ]);

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate(routeNames.campaignDetail, {
          campaignId: campaign.id,
        })
      }
    >
      <Row justify="space-between" style={styles.statusRow}>
        <CampaignStatusBadge campaign={campaign} />
        <AppText variant="small" color="textSecondary">
          {formatLocalDateTime(campaign.sendAt, timezone)}
        </AppText>
      </Row>
      <Column>
        <AppText weight="bold">{campaign.title}</AppText>
        <AppText color="textSecondary" numberOfLines={2}>
          {campaign.body}
        </AppText>
      </Column>
      <IconText icon={Users} text={details} color="text" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statusRow: { flexWrap: "wrap" },
});

export default CampaignCard;
