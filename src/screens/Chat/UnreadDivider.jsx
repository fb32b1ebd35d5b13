import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Row from "@components/Row";
import { createThemedStyles } from "@hooks/useTheme";

const UnreadDivider = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row style={styles.divider}>
      <View style={styles.line} />
      <AppText
        variant="caption"
        weight="bold"
        color="info"
        role="heading"
        aria-level={2}
        style={styles.label}
      >
        {t("chat.unreadDivider")}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  divider: { paddingTop: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.info, opacity: 0.4 },
  label: { flexShrink: 1 },
}));

export default memo(UnreadDivider);
