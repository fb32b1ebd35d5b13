import { useTranslation } from "react-i18next";
import Settings from "lucide-react-native/icons/settings";
import {
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} from "@api";
import Column from "@components/Column";
import IconButton from "@components/IconButton";
import Screen from "@components/screen/Screen";
import SectionHeader from "@components/SectionHeader";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useMode } from "@hooks/useAccount";
import { useCurrentTime } from "@hooks/useCurrentTime";
import { useIsOffline } from "@hooks/useIsOffline";
import routeNames from "@utils/routeNames";
import NotificationRow from "./NotificationRow";
import NotificationsDeniedBanner from "./NotificationsDeniedBanner";
import { useNotificationsQuery } from "./useNotificationsQuery";

const ListHeader = () => {
  const { t } = useTranslation();
  const unreadCount =
    useCountUnreadNotificationsQuery().currentData?.unreadCount;
  const isOffline = useIsOffline();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  return (
    <Column gap="lg">
      <NotificationsDeniedBanner />
      {unreadCount > 0 && (
        <SectionHeader
          title={t("notificationList.unreadCount", { count: unreadCount })}
          actionTitle={isOffline ? null : t("notificationList.markAllRead")}
          onActionPress={() => markNotificationsRead({ body: {} }).unwrap()}
        />
      )}
    </Column>
  );
};

const NotificationListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const mode = useMode();
  const nowMs = useCurrentTime();
  const notificationsQuery = useNotificationsQuery();

  const openPreferences = () =>
    navigation.navigate(routeNames.notificationPreferences);

  return (
    <Screen
      title={t("notificationList.title")}
      headerActions={
        <IconButton
          icon={Settings}
          label={t("notificationPreferences.title")}
          onPress={openPreferences}
        />
      }
    >
      <QueryList
        query={notificationsQuery}
        header={<ListHeader />}
        emptyState={
          <EmptyState
            image="emptyNotifications"
            title={t("notificationList.emptyTitle")}
            message={t(`notificationList.emptyMessage.${mode}`)}
            action={{
              title: t("notificationList.emptyAction"),
              variant: "secondary",
              onPress: openPreferences,
            }}
          />
        }
        renderItem={({ item }) => (
          <NotificationRow notification={item} nowMs={nowMs} />
        )}
      />
    </Screen>
  );
};

export default NotificationListScreen;
