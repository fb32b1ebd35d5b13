import { Modal } from "react-native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import Lock from "lucide-react-native/icons/lock";
import X from "lucide-react-native/icons/x";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Column from "@components/Column";
import Icon from "@components/Icon";
import IconButton from "@components/IconButton";
import Row from "@components/Row";
import { useDevice } from "@hooks/useDevice";
import { createThemedStyles } from "@hooks/useTheme";

/** Fills the screen, because the checkout page scrolls itself. Other props go to the PaymentWebView. */
const PaymentSheet = ({ onClose, ...webViewProps }) => {
  const { t } = useTranslation();
  const { PaymentWebView } = useDevice();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={t("payment.sheetTitle")}
      animationType={useReducedMotion() ? "none" : "slide"}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Column
          isFlexible
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Row gap="sm" style={styles.header}>
            <Icon icon={Lock} color="success" />
            <Column isFlexible>
              <AppText variant="heading" role="heading">
                {t("payment.sheetTitle")}
              </AppText>
            </Column>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </Row>
          <PaymentWebView {...webViewProps} />
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

export default PaymentSheet;
