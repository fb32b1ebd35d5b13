import { useTranslation } from "react-i18next";
import xor from "lodash/xor";
import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferenceMutation,
} from "@api";
import AppText from "@components/AppText";
import Column from "@components/Column";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent from "@components/states/QueryContent";
import { useMe, useStaffMembership } from "@hooks/useAccount";
import CampaignPreferenceCard from "./CampaignPreferenceCard";
import CardListSkeleton from "./CardListSkeleton";
import NotificationsDeniedBanner from "./NotificationsDeniedBanner";
import PreferenceCard from "./PreferenceCard";
import { useOptimisticUpdate } from "./useOptimisticUpdate";

const PreferenceCards = ({ mutedKinds }) => {
  const { stays } = useMe();
  const isStaff = Boolean(useStaffMembership());
  const isGuest = !isStaff || stays.length > 0;
  const [updatePreference] = useUpdateNotificationPreferenceMutation();
  const applyUpdate = useOptimisticUpdate("getNotificationPreferences");

  const savePreference = (kind, isEnabled) =>
    applyUpdate(
      updatePreference({ kind, body: { isEnabled } }),
      (preferences) => {
        preferences.mutedKinds = xor(mutedKinds, [kind]);
      },
    );

  const renderCard = (kind) => (
    <PreferenceCard
      kind={kind}
      isEnabled={!mutedKinds.includes(kind)}
      onChange={(isEnabled) => savePreference(kind, isEnabled)}
    />
  );

  return (
    <Column gap="md">
      {isStaff && <PreferenceCard kind="alert" isEnabled />}
      {isStaff && renderCard("staff_task")}
      {isGuest && renderCard("stay")}
      {renderCard("message")}
      {isGuest && renderCard("order")}
      {renderCard("activity")}
      {isGuest && <CampaignPreferenceCard />}
    </Column>
  );
};

const NotificationPreferencesScreen = () => {
  const { t } = useTranslation();
  const preferencesQuery = useGetNotificationPreferencesQuery();

  return (
    <Screen title={t("notificationPreferences.title")}>
      <ScreenScrollView>
        <NotificationsDeniedBanner />
        <AppText color="textSecondary">
          {t("notificationPreferences.intro")}
        </AppText>
        <QueryContent
          query={preferencesQuery}
          skeleton={<CardListSkeleton cardCount={5} cardHeight={72} />}
        >
          {({ mutedKinds }) => <PreferenceCards mutedKinds={mutedKinds} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default NotificationPreferencesScreen;
