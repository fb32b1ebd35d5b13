import { useTranslation } from "react-i18next";
import xor from "lodash/xor";
import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferenceMutation,
} from "@api";
import AppText from "@components/AppText";
import Card from "@components/Card";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent from "@components/states/QueryContent";
import RowListSkeleton from "@components/states/RowListSkeleton";
import { useMe, useStaffMembership } from "@hooks/useAccount";
import CampaignPreferenceRow from "./CampaignPreferenceRow";
import NotificationsDeniedBanner from "./NotificationsDeniedBanner";
import PreferenceRow from "./PreferenceRow";
import { useOptimisticUpdate } from "./useOptimisticUpdate";

const PreferenceRows = ({ mutedKinds }) => {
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

  const renderRow = (kind) => (
    <PreferenceRow
      kind={kind}
      isEnabled={!mutedKinds.includes(kind)}
      onChange={(isEnabled) => savePreference(kind, isEnabled)}
    />
  );

  return (
    <RowGroup>
      {isStaff && <PreferenceRow kind="alert" />}
      {isStaff && renderRow("staff_task")}
      {isGuest && renderRow("stay")}
      {renderRow("message")}
      {isGuest && renderRow("order")}
      {renderRow("activity")}
      {isGuest && <CampaignPreferenceRow />}
    </RowGroup>
  );
};

const NotificationPreferencesScreen = () => {
  const { t } = useTranslation();
  const preferencesQuery = useGetNotificationPreferencesQuery();

  return (
    <Screen title={t("notificationPreferences.title")}>
      <ScreenScrollView>
        <NotificationsDeniedBanner />
        <QueryContent
          query={preferencesQuery}
          skeleton={
            <Card>
              <RowListSkeleton rowCount={5} />
            </Card>
          }
        >
          {({ mutedKinds }) => (
            <>
              <PreferenceRows mutedKinds={mutedKinds} />
              <AppText variant="small" color="textSecondary">
                {t("notificationPreferences.intro")}
              </AppText>
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
};

export default NotificationPreferencesScreen;
