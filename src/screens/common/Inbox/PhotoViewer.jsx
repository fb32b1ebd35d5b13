import { Modal, StatusBar, View } from "react-native";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsFocused } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { spacing } from "@assets/scales";
import IconButton from "@components/IconButton";
import { createThemedStyles } from "@hooks/useTheme";
import ZoomablePhoto from "./ZoomablePhoto";

/** Covers the screen with a photo while it is mounted. */
const PhotoViewer = ({ uri, label, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? "none" : "fade";
  const isScreenFocused = useIsFocused();

  // A modal would cover the screen that a notification or a link opens.
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View onAccessibilityEscape={onClose} style={styles.viewer}>
        {/* On Android a modal is outside the app's GestureHandlerRootView. */}
        <GestureHandlerRootView>
          <ZoomablePhoto uri={uri} label={label} />
        </GestureHandlerRootView>
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon={X}
            label={t("common.close")}
            variant="overImage"
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.black },
  closeButton: { position: "absolute", left: spacing.lg },
}));

export default PhotoViewer;
