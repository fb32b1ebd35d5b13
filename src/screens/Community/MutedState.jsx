import { useTranslation } from "react-i18next";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import { useOpenStaffChat } from "@screens/Guest/useOpenStaffChat";

/** Replaces the activity form, which the server would refuse from a muted guest. */
const MutedState = () => {
  const { t } = useTranslation();
  const openStaffChat = useOpenStaffChat();

  return (
    <ScreenScrollView>
      <EmptyState
        image="emptyActivities"
        title={t("newActivity.mutedTitle")}
        message={t("errors.USER_MUTED")}
        action={{ title: t("newActivity.mutedAction"), onPress: openStaffChat }}
      />
    </ScreenScrollView>
  );
};

export default MutedState;
