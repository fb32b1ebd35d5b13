import { useContext, useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import Printer from "lucide-react-native/icons/printer";
import ShareIcon from "lucide-react-native/icons/share";
import { useCompleteSetupStepMutation } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import ChipGroup from "@components/ChipGroup";
import Column from "@components/Column";
import LogoMark from "@components/LogoMark";
import QrCode from "@components/QrCode";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import ApiUrlContext from "@context/ApiUrlContext";
import { useStaffMembership } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import { useExternalApps } from "@hooks/useExternalApps";
import { LANGUAGE_NAMES } from "@locales/languages";

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
);

const PosterScreen = () => {
  const { t, i18n } = useTranslation();
  const { shareSheet } = useDevice();
  const { openUrl } = useExternalApps();
  const apiUrl = useContext(ApiUrlContext);
  const { role, hostel } = useStaffMembership();
  const [completeSetupStep] = useCompleteSetupStepMutation();
  const [language, setLanguage] = useState(i18n.language);
  const posterUrl = `${apiUrl}/hostels/${hostel.id}/poster?locale=${language}`;

  function completePosterStep() {
    if (role === "manager") {
      completeSetupStep({ id: hostel.id, stepName: "poster" });
    }
  }

  function openPoster() {
    completePosterStep();
    return openUrl(posterUrl);
  }

  function sharePoster() {
    completePosterStep();
    return shareSheet.shareText(posterUrl);
  }

  return (
    <Screen
      title={t("poster.title")}
      footer={
        <Button
          title={t("poster.open")}
          icon={Printer}
          requiresConnection
          onPress={openPoster}
        />
      }
    >
      <ScreenScrollView>
        <Card tone="accent" style={styles.preview}>
          <LogoMark />
          <AppText variant="title" color="onAccent" align="center">
            {hostel.name}
          </AppText>
          <QrCode
            value={`topbunk://hostel/${hostel.id}`}
            label={t("poster.qrLabel")}
            size={160}
          />
        </Card>
        <AppText color="textSecondary">{t("poster.message")}</AppText>

        <Column gap="xs">
          <AppText variant="small" weight="medium">
            {t("poster.language")}
          </AppText>
          <ChipGroup
            isWrapping
            label={t("poster.language")}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </Column>
        <Button
          title={t("poster.share")}
          icon={ShareIcon}
          variant="secondary"
          onPress={sharePoster}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.xl },
});

export default PosterScreen;
