import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useNavigation } from "@react-navigation/native";
import { api } from "@api";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useActiveStay } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { usePagedQuery } from "@hooks/usePagedQuery";
import { selectIsPermissionMissing } from "@redux/slices/notificationsSlice";
import NotificationsDeniedBanner from "@screens/Notifications/NotificationsDeniedBanner";
import routeNames from "@utils/routeNames";
import GuestRequestCard from "./GuestRequestCard";

const GuestRequestList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stay = useActiveStay();
  const nowMs = useCurrentTime();
  const isPermissionMissing = useSelector(selectIsPermissionMissing);
  const requestsQuery = usePagedQuery(api.endpoints.listRequestsPages, {
    stayId: stay.id,
  });
  const isActive = stay.accessStatus === "active";
  const createAction = {
    title: t("inbox.emptyRequestsAction"),
    onPress: () => navigation.navigate(routeNames.newRequest),
  };

  return (
    <QueryList
      query={requestsQuery}
      separator="gap"
      skeleton={<CardListSkeleton />}
      header={isPermissionMissing && <NotificationsDeniedBanner />}
      emptyState={
        <EmptyState
          image="emptyInbox"
          title={t("inbox.emptyRequestsTitle")}
          message={t(
            isActive ? "inbox.emptyRequestsMessage" : "errors.STAY_NOT_ACTIVE",
          )}
          action={isActive ? createAction : undefined}
        />
      }
      renderItem={({ item }) => (
        <GuestRequestCard request={item} nowMs={nowMs} />
      )}
    />
  );
};

export default GuestRequestList;
