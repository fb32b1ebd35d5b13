import { useState } from "react";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import Divider from "@components/Divider";
import QrCode from "@components/QrCode";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useDevice } from "@hooks/useDevice";
import { createWifiQrCode } from "./wifiQrCode";

const Credential = ({ label, value }) => (
  <Column>
    <AppText variant="small" color="textSecondary">
      {label}
    </AppText>
    <AppText variant="heading" selectable>
      {value}
    </AppText>
  </Column>
);

const WifiCredentials = ({ hostel }) => {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  // A toast would be hidden behind the sheet, so the button confirms the copy.
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t("common.copied") : null);

  function copyPassword() {
    clipboard.copyText(hostel.wifiPassword);
    setIsCopied(true);
  }

  return (
    <>
      <Column gap="xs">
        <QrCode
          value={createWifiQrCode(hostel)}
          label={t("wifi.qrCode")}
          size={140}
        />
        <AppText variant="small" color="textSecondary" align="center">
          {t("wifi.scanHint")}
        </AppText>
      </Column>
      <Card tone="neutral">
        <Credential label={t("wifi.network")} value={hostel.wifiName} />
        <Divider />
        <Credential
          label={t("wifi.password")}
          value={hostel.wifiPassword ?? t("wifi.noPassword")}
        />
      </Card>
      {Boolean(hostel.wifiPassword) && (
        <Button
          title={t(isCopied ? "common.copied" : "wifi.copyPassword")}
          icon={isCopied ? Check : Copy}
          onPress={copyPassword}
        />
      )}
    </>
  );
};

export default WifiCredentials;
