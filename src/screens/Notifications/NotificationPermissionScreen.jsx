import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import BellRing from "lucide-react-native/icons/bell-ring";
import { radii } from "@assets/scales";
import Button from "@components/Button";
import PageIntro from "@components/PageIntro";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import TextButton from "@components/TextButton";
import { useCurrentHostel, useMode } from "@hooks/useAccount";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import { requestNotificationPermission } from "@redux/notificationSync";
import CampaignPreferenceRow from "./CampaignPreferenceRow";
import LockScreenClock from "./LockScreenClock";
import NotificationPreview from "./NotificationPreview";

const EXAMPLE_NAMES = {
  guest: ["checkIn", "reply", "activity"],
  staff: ["alert", "newCheckIn", "request"],
};

const NotificationPermissionScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const mode = useMode();
  const hostel = useCurrentHostel();
  const isNarrowLayout = useIsNarrowLayout();
  const examples = EXAMPLE_NAMES[mode].map((name) => ({
    title: t(`notificationPermission.examples.${name}.title`),
    body: t(`notificationPermission.examples.${name}.body`),
    time: t("notificationPermission.exampleTime"),
  }));

  async function requestPermission() {
    await dispatch(requestNotificationPermission());
    navigation.goBack();
  }

  const footer = (
    <>
      <Button
        title={t("notificationPermission.allow")}
        icon={BellRing}
        onPress={requestPermission}
      />
      <TextButton
        title={t("notificationPermission.skip")}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <PageIntro
          title={t(`notificationPermission.${mode}.title`)}
          message={t(`notificationPermission.${mode}.message`, {
            hostelName: hostel.name,
          })}
        />
        {mode === "guest" && (
          <RowGroup>
            <CampaignPreferenceRow />
          </RowGroup>
        )}
        <NotificationPreview
          notifications={examples}
          header={
            !isNarrowLayout && <LockScreenClock timezone={hostel.timezone} />
          }
          style={styles.examples}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  examples: { flexGrow: 1, borderRadius: radii.sheet },
});

export default NotificationPermissionScreen;
