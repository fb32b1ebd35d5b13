import { useRef } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useIsFocused } from "@react-navigation/native";
import CameraOff from "lucide-react-native/icons/camera-off";
import { radii, spacing } from "@assets/scales";
import { useDevice } from "@hooks/useDevice";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";

const REPEAT_INTERVAL_MS = 3000;
const MAX_VIEWFINDER_SIZE = 220;

const CameraFallback = ({ message, action }) => {
  const styles = useStyles();

  return (
    <View style={[styles.frame, styles.fallback]}>
      <IconTile icon={CameraOff} tone="warning" size={56} isRound />
      <AppText weight="medium" align="center">
        {message}
      </AppText>
      {action}
    </View>
  );
};

/** Takes the screen's free height, so it shrinks for the keyboard or an error. `hint` shows only over a working camera. */
const QrScanner = ({ hint, onScan }) => {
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
    <Button
      title={t("common.settings")}
      variant="accent"
      onPress={links.openSettings}
    />
  );

  return (
    <QrCamera
      isActive={isFocused}
      onScan={handleScan}
      style={[styles.frame, styles.camera]}
      deniedFallback={
        <CameraFallback message={t("camera.denied")} action={settingsButton} />
      }
      unavailableFallback={<CameraFallback message={t("camera.unavailable")} />}
    >
      {Boolean(hint) && (
        <View style={styles.hint}>
          <AppText variant="small" color="white" align="center">
            {hint}
          </AppText>
        </View>
      )}
      <View style={styles.scanArea}>
        <View style={styles.viewfinder} />
      </View>
    </QrCamera>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, overflow: "hidden", borderRadius: radii.sheet },
  camera: { backgroundColor: colors.black },
  fallback: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.surface,
  },
  hint: { padding: spacing.lg, backgroundColor: colors.black },
  scanArea: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: "center",
    justifyContent: "center",
  },
  viewfinder: {
    position: "absolute",
    height: "60%",
    maxWidth: MAX_VIEWFINDER_SIZE,
    maxHeight: MAX_VIEWFINDER_SIZE,
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.white,
  },
}));

export default QrScanner;
