import { useTranslation } from "react-i18next";
import Plus from "lucide-react-native/icons/plus";
import { api } from "@api";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useCurrentHostel } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import TextCardListSkeleton from "@screens/common/TextCardListSkeleton";
import routeNames from "@utils/routeNames";
import CampaignCard from "./CampaignCard";

const CampaignListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hostel = useCurrentHostel();
  const campaignsQuery = usePagedQuery(api.endpoints.listCampaignsPages, {
    hostelId: hostel.id,
  });

  const openEditor = () => navigation.navigate(routeNames.campaignEditor);

  return (
    <Screen
      title={t("campaignList.title")}
      headerActions={
        <IconButton
          icon={Plus}
          label={t("campaignEditor.newTitle")}
          variant="primary"
          onPress={openEditor}
        />
      }
    >
      <QueryList
        query={campaignsQuery}
        separator="gap"
        skeleton={<TextCardListSkeleton />}
        emptyState={
          <EmptyState
            image="emptyNotifications"
            title={t("campaignList.emptyTitle")}
            message={t("campaignList.emptyMessage")}
            action={{
              title: t("campaignList.emptyAction"),
              onPress: openEditor,
            }}
          />
        }
        renderItem={({ item }) => (
          <CampaignCard campaign={item} timezone={hostel.timezone} />
        )}
      />
    </Screen>
  );
};

export default CampaignListScreen;
