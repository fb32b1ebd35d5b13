import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import Notice from "@components/Notice";
import QrScanner from "@components/QrScanner";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import { parseJoinLink } from "@utils/joinLinks";
import routeNames from "@utils/routeNames";

const JoinQrScannerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleScan(text) {
    const link = parseJoinLink(text);
    setIsCodeUnknown(!link);
    if (link) {
      navigation.popTo(routeNames.joinStay, link);
    }
  }

  return (
    <Screen
      title={t("joinStay.scan")}
      footer={
        <Button
          title={t("joinQrScanner.useReference")}
          variant="secondary"
          onPress={navigation.goBack}
        />
      }
    >
      <ScreenScrollView>
        <QrScanner hint={t("joinQrScanner.hint")} onScan={handleScan} />
        {isCodeUnknown && (
          <Notice tone="error" message={t("joinQrScanner.unknownCode")} />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default JoinQrScannerScreen;
