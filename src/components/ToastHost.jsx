import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { radii, shadows, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;
const NO_ANIMATION = { type: "timing", duration: 0 };

const ToastMessage = ({ icon, text }) => {
  const styles = useStyles();
  if (!text) {
    return null;
  }

  return (
    <Row role="status" style={styles.toast}>
      <Icon icon={icon} color="onPrimary" />
      <AppText weight="medium" color="onPrimary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
};

const TOAST_RENDERERS = {
  success: ({ text1 }) => <ToastMessage icon={CircleCheck} text={text1} />,
  error: ({ text1 }) => <ToastMessage icon={CircleAlert} text={text1} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    // The library's own avoidKeyboard works only on iOS.
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={styles.anchor}
    >
      <Toast
        avoidKeyboard={false}
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </KeyboardStickyView>
  );
};

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: "absolute", bottom: 0, left: 0, right: 0 },
  toast: {
    maxWidth: "92%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  text: { flexShrink: 1 },
}));

export default ToastHost;
