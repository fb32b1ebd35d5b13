import { useTranslation } from "react-i18next";
import { useGetCampaignQuery } from "@api";
import Card from "@components/Card";
import Column from "@components/Column";
import DetailRow from "@components/DetailRow";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import CardTextSkeleton from "@screens/common/CardTextSkeleton";
import NotificationPreview from "@screens/Notifications/NotificationPreview";
import { formatLocalDateTime, formatLocalTime } from "@utils/dates";
import CampaignActions from "./CampaignActions";
import CampaignResult from "./CampaignResult";
import CampaignStatusBadge from "./CampaignStatusBadge";
import CancelCampaignButton from "./CancelCampaignButton";
import WithdrawCampaignButton from "./WithdrawCampaignButton";

const CampaignSkeleton = () => (
  <Column gap="lg">
    <Skeleton height={110} />
    <Skeleton height={84} />
    <Card>
      <CardTextSkeleton />
    </Card>
  </Column>
);

const CampaignDetails = ({ campaign }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const { title, body, audience, sendAt, linkTitle } = campaign;
  const isRemovable = !campaign.isSending && !campaign.withdrawnAt;
  const RemoveButton = campaign.startedAt
    ? WithdrawCampaignButton
    : CancelCampaignButton;

  return (
    <>
      <NotificationPreview
        notifications={[
          { title, body, time: formatLocalTime(sendAt, timezone) },
        ]}
      />
      <CampaignResult campaign={campaign} />
      <Card>
        <DetailRow label={t("campaign.status")}>
          <CampaignStatusBadge campaign={campaign} />
        </DetailRow>
        <DetailRow
          label={t("campaign.audience")}
          value={t(`campaign.audiences.${audience}`)}
        />
        <DetailRow
          label={t("campaign.sendAt")}
          value={formatLocalDateTime(sendAt, timezone)}
        />
        <DetailRow
          label={t("campaign.link")}
          value={linkTitle ?? t("campaign.noLink")}
        />
      </Card>
      {isRemovable && <RemoveButton campaign={campaign} />}
    </>
  );
};

const CampaignDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const campaignQuery = useGetCampaignQuery({ id: route.params.campaignId });
  const campaign = getVisibleData(campaignQuery);

  return (
    <Screen
      title={t("campaignDetail.title")}
      footer={
        campaign &&
        !campaign.isSending && <CampaignActions campaign={campaign} />
      }
    >
      <ScreenScrollView onRefresh={campaignQuery.refetch}>
        <QueryContent query={campaignQuery} skeleton={<CampaignSkeleton />}>
          {() => <CampaignDetails campaign={campaign} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default CampaignDetailScreen;
