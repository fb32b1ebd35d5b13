import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import X from "lucide-react-native/icons/x";
import { radii, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import Row from "../Row";
import ScreenScrollView from "../screen/ScreenScrollView";

/**
 * A bottom sheet. `sheet` comes from useSheet, or is any `{ isOpen, close }`. It covers toasts while open.
 * iOS presents one modal at a time: nest a second sheet inside this one, and close only after a picker has resolved.
 */
const Sheet = ({ sheet, title, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? "none" : "fade";

  return (
    <Modal
      aria-label={title}
      visible={sheet.isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={sheet.close}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={sheet.close}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { marginTop: insets.top + spacing.lg }]}
      >
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <AppText
              variant="title"
              role="heading"
              aria-level={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon={X}
              label={t("common.close")}
              onPress={sheet.close}
            />
          </Row>
          <ScreenScrollView
            alwaysBounceVertical={false}
            contentStyle={styles.content}
          >
            {children}
          </ScreenScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingTop: 0, paddingBottom: spacing.lg },
}));

export default Sheet;
