import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useRetryCampaignMutation } from "@api";
import Button from "@components/Button";
import routeNames from "@utils/routeNames";
import { getDisplayStatus } from "./campaignStatus";

const CampaignActions = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [retryCampaign] = useRetryCampaignMutation();
  const isFailed = getDisplayStatus(campaign) === "failed";

  const openEditor = () =>
    navigation.navigate(routeNames.campaignEditor, { campaign });

  if (campaign.startedAt && !isFailed) {
    return (
      <Button
        title={t("campaignDetail.duplicate")}
        icon={Copy}
        onPress={openEditor}
      />
    );
  }
  return (
    <>
      {isFailed && (
        <Button
          title={t("campaignDetail.retry")}
          icon={RotateCw}
          requiresConnection
          onPress={() => retryCampaign({ id: campaign.id }).unwrap()}
        />
      )}
      {!campaign.startedAt && (
        <Button
          title={t("campaignEditor.editTitle")}
          variant={isFailed ? "secondary" : "primary"}
          onPress={openEditor}
        />
      )}
    </>
  );
};

export default CampaignActions;
