import { useUpdateMeMutation } from "@api";
import { useMe } from "@hooks/useAccount";
import PreferenceCard from "./PreferenceCard";
import { useOptimisticUpdate } from "./useOptimisticUpdate";

const CampaignPreferenceCard = () => {
  const { user } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const applyUpdate = useOptimisticUpdate("getMe");

  const savePreference = (campaignsEnabled) =>
    applyUpdate(updateMe({ body: { campaignsEnabled } }), (me) => {
      me.user.campaignsEnabled = campaignsEnabled;
    });

  return (
    <PreferenceCard
      kind="campaign"
      isEnabled={user.campaignsEnabled}
      onChange={savePreference}
    />
  );
};

export default CampaignPreferenceCard;
