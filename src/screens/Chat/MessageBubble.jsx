import { useTranslation } from "react-i18next";
import EyeOff from "lucide-react-native/icons/eye-off";
import { sizes, spacing } from "@assets/scales";
import IconText from "@components/IconText";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";
import LinkedText from "./LinkedText";

const TAIL_RADIUS = 6;

const MessageBubble = ({
  message,
  isOwn,
  isFromOwnTeam,
  hasTail,
  onSelect,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHidden = message.status === "hidden";
  const hasFailed = message.deliveryStatus === "failed";

  return (
    <Touchable
      accessibilityActions={[{ name: "activate", label: t("chat.options") }]}
      onAccessibilityAction={onSelect}
      onLongPress={onSelect}
      onPress={hasFailed ? onSelect : undefined}
      style={[
        styles.bubble,
        (isOwn || isFromOwnTeam) && styles.own,
        hasTail && (isOwn ? styles.ownTail : styles.receivedTail),
        isHidden && styles.hidden,
        hasFailed && styles.failed,
      ]}
    >
      {isHidden && <IconText icon={EyeOff} text={t("chat.hiddenFromGuests")} />}
      <LinkedText
        text={message.text ?? t("activity.title")}
        color={isHidden ? "textSecondary" : "text"}
        // A screen reader treats the bubble as one button, and opens its links from the action sheet.
        linkProps={{ role: "none", onLongPress: onSelect }}
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: "100%",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.accent },
  ownTail: { borderBottomRightRadius: TAIL_RADIUS },
  receivedTail: { borderBottomLeftRadius: TAIL_RADIUS },
  hidden: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  failed: { backgroundColor: colors.errorBackground },
}));

export default MessageBubble;
