import { useTranslation } from "react-i18next";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import X from "lucide-react-native/icons/x";
import { radii, spacing } from "@assets/scales";
import ActionErrorContext from "@context/ActionErrorContext";
import { createThemedStyles } from "@hooks/useTheme";
import { getErrorMessage } from "@utils/errorMessages";
import AppText from "../AppText";
import Column from "../Column";
import IconButton from "../IconButton";
import Notice from "../Notice";
import Row from "../Row";
import ScreenScrollView from "../screen/ScreenScrollView";
import { useSheetError } from "./useSheetError";
import { useSheetMotion } from "./useSheetMotion";

const SheetPanel = ({ title, isFullHeight, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panelStyle, dragHandlers } = useSheetMotion(onClose);
  const { error, errorHandlers } = useSheetError();

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom: insets.bottom },
        panelStyle,
      ]}
    >
      <Column gap="sm" style={styles.header} {...dragHandlers}>
        <Row>
          <AppText
            variant="title"
            role="heading"
            aria-level={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        </Row>
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
      </Column>
      <ActionErrorContext value={errorHandlers}>
        {isFullHeight ? (
          children
        ) : (
          <ScreenScrollView
            alwaysBounceVertical={false}
            contentStyle={styles.content}
          >
            {children}
          </ScreenScrollView>
        )}
      </ActionErrorContext>
    </Animated.View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingTop: 0, paddingBottom: spacing.lg },
}));

export default SheetPanel;
