import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";
import maxBy from "lodash/maxBy";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { radii, spacing } from "@assets/scales";
import CountBadge from "@components/CountBadge";
import IconButton from "@components/IconButton";
import { useMe } from "@hooks/useAccount";
import { createThemedStyles } from "@hooks/useTheme";
import { joinDetails } from "@utils/text";
import { listUnreadMessages } from "./unreadMessages";

/** Floats over the list, and counts the messages that arrive after it has mounted. */
const ScrollToLatestButton = ({ messages, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sequenceAtMount] = useState(
    () => maxBy(messages, "sequence")?.sequence,
  );
  const count = listUnreadMessages(messages, {
    lastReadSequence: sequenceAtMount,
    userId: useMe().user.id,
  }).length;
  const label = joinDetails([
    t("chat.scrollToLatest"),
    count > 0 && t("chat.unreadCount", { count }),
  ]);

  return (
    <View style={styles.frame}>
      <IconButton
        icon={ChevronDown}
        label={label}
        variant="plain"
        onPress={onPress}
      >
        <CountBadge count={count} style={styles.badge} />
      </IconButton>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: { position: "absolute", top: -4, right: -4 },
}));

export default ScrollToLatestButton;
