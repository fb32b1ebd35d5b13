import { useRef } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useIsFocused } from "@react-navigation/native";
import CameraOff from "lucide-react-native/icons/camera-off";
import { radii } from "@assets/scales";
import { useDevice } from "@hooks/useDevice";
import { createThemedStyles } from "@hooks/useTheme";
import Notice from "./Notice";
import TextButton from "./TextButton";

const REPEAT_INTERVAL_MS = 3000;

const QrScanner = ({ onScan }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links, QrCamera } = useDevice();
  const isFocused = useIsFocused();
  const lastScanRef = useRef({});

  // The camera reports a code on every frame for as long as it is in view.
  function handleScan(text) {
    const isRepeat =
      text === lastScanRef.current.text &&
      Date.now() - lastScanRef.current.timeMs < REPEAT_INTERVAL_MS;
    lastScanRef.current = { text, timeMs: Date.now() };
    if (!isRepeat) {
      onScan(text);
    }
  }

  const settingsButton = (
    <TextButton
      title={t("common.settings")}
      color="warning"
      onPress={links.openSettings}
    />
  );

  return (
    <QrCamera
      isActive={isFocused}
      onScan={handleScan}
      style={styles.camera}
      deniedFallback={
        <Notice
          tone="warning"
          icon={CameraOff}
          message={t("camera.denied")}
          action={settingsButton}
        />
      }
      unavailableFallback={
        <Notice
          tone="neutral"
          icon={CameraOff}
          message={t("camera.unavailable")}
        />
      }
    >
      <View style={styles.viewfinder} />
    </QrCamera>
  );
};

const useStyles = createThemedStyles((colors) => ({
  camera: {
    aspectRatio: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sheet,
    backgroundColor: colors.black,
  },
  viewfinder: {
    width: "56%",
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.white,
  },
}));

export default QrScanner;
