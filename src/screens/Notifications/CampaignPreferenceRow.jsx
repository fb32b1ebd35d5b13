import { useUpdateMeMutation } from "@api";
import { useMe } from "@hooks/useAccount";
import PreferenceRow from "./PreferenceRow";
import { useOptimisticUpdate } from "./useOptimisticUpdate";

const CampaignPreferenceRow = () => {
  const { user } = useMe();
  const [updateMe] = useUpdateMeMutation();
  const applyUpdate = useOptimisticUpdate("getMe");

  const savePreference = (campaignsEnabled) =>
    applyUpdate(updateMe({ body: { campaignsEnabled } }), (me) => {
      me.user.campaignsEnabled = campaignsEnabled;
    });

  return (
    <PreferenceRow
      kind="campaign"
      isEnabled={user.campaignsEnabled}
      onChange={savePreference}
    />
  );
};

export default CampaignPreferenceRow;
