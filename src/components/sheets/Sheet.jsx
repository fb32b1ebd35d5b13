import { Modal, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsFocused } from "@react-navigation/native";
import { spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import SheetPanel from "./SheetPanel";

/**
 * A bottom sheet. `sheet` comes from useSheet, or is any `{ isOpen, close }`.
 * It covers toasts while open, so it shows the error of a button in `children` itself.
 * iOS opens or closes one modal at a time: for a second step replace `children`, and close only after a picker has resolved.
 * @param {boolean} [props.isFullHeight] Fills the space above the keyboard, and leaves scrolling to `children`.
 */
const Sheet = ({ sheet, title, isFullHeight = false, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? "none" : "fade";
  // A modal would otherwise cover the screen that a notification or a link opens.
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      aria-label={title}
      visible={sheet.isOpen && isScreenFocused}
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
        <SheetPanel
          title={title}
          isFullHeight={isFullHeight}
          onClose={sheet.close}
        >
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end" },
}));

export default Sheet;
