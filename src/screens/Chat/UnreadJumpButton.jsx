import { View } from "react-native";
import { useTranslation } from "react-i18next";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import X from "lucide-react-native/icons/x";
import { radii, spacing } from "@assets/scales";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import { useMe } from "@hooks/useAccount";
import { createThemedStyles } from "@hooks/useTheme";
import { listUnreadMessages } from "./unreadMessages";

const DIRECTION_ICONS = { up: ArrowUp, down: ArrowDown };

/** Floats over the list. Until `isDividerLoaded`, older pages hold more unread messages than it can count. */
const UnreadJumpButton = ({
  messages,
  unreadBoundary,
  isDividerLoaded,
  direction,
  onPress,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = listUnreadMessages(messages, {
    lastReadSequence: unreadBoundary,
    userId: useMe().user.id,
  }).length;

  if (count === 0) {
    return null;
  }
  return (
    <View pointerEvents="box-none" style={styles.overlay}>
      <View style={styles.pill}>
        <Button
          title={t(
            isDividerLoaded ? "chat.unreadCount" : "chat.partialUnreadCount",
            { count },
          )}
          icon={DIRECTION_ICONS[direction]}
          isSmall
          requiresConnection={!isDividerLoaded}
          onPress={onPress}
          style={styles.button}
        />
        <IconButton
          icon={X}
          label={t("common.close")}
          variant="plain"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
  },
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { flexShrink: 1, paddingVertical: spacing.xs },
}));

export default UnreadJumpButton;
