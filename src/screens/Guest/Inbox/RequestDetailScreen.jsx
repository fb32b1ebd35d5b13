import { useTranslation } from "react-i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import UserCheck from "lucide-react-native/icons/user-check";
import { api, useGetRequestQuery } from "@api";
import Notice from "@components/Notice";
import Screen from "@components/screen/Screen";
import { useActiveStay } from "@hooks/useAccount";
import { usePagedQuery } from "@hooks/usePagedQuery";
import RequestThread from "@screens/common/Inbox/RequestThread";
import { REQUEST_STATUS_TONES } from "./requestTones";

const STATUS_ICONS = { open: Clock, claimed: UserCheck, resolved: CircleCheck };

const RequestDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const { id: stayId, accessStatus } = useActiveStay();
  const requestQuery = useGetRequestQuery({ id: requestId });
  // The list is persisted, so the request also opens offline.
  const listQuery = usePagedQuery(api.endpoints.listRequestsPages, {
    stayId,
  });
  const listedRequest = listQuery.currentData?.items.find(
    ({ id }) => id === requestId,
  );

  // The full notices speak of replies, which an ended stay's thread no longer takes.
  const getStatusText = ({ status, claimedByName }) =>
    accessStatus === "ended"
      ? t(`request.status.${status}`)
      : t(`request.statusNotice.${status}`, { name: claimedByName });

  return (
    <Screen title={t("request.title")}>
      <RequestThread
        query={{
          ...requestQuery,
          currentData: listedRequest ?? requestQuery.currentData,
        }}
        placeholder={t("inbox.placeholder")}
        renderStatus={({ status, claimedByName }) => (
          <Notice
            tone={REQUEST_STATUS_TONES[status]}
            icon={STATUS_ICONS[status]}
            message={getStatusText({ status, claimedByName })}
          />
        )}
      />
    </Screen>
  );
};

export default RequestDetailScreen;
