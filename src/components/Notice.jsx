import { StyleSheet } from "react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { tones } from "@assets/colors";
import { spacing } from "@assets/scales";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsNarrowLayout } from "@hooks/useIsNarrowLayout";
import ActionRow from "./ActionRow";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";

const DEFAULT_ICONS = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

/** An inline message. `action` is an element after the text, such as a TextButton. */
const Notice = ({
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}) => {
  const color = tones[tone].foreground;
  const isError = tone === "error";
  const isStacked = useIsNarrowLayout();
  useAnnouncement(isError ? (title ?? message) : null);

  return (
    <Card
      tone={tone}
      role={isError ? "alert" : undefined}
      style={[styles.notice, action && !isStacked && styles.withAction]}
    >
      <Icon icon={icon} color={color} />
      <ActionRow action={action} isStacked={isStacked} style={styles.content}>
        {Boolean(title) && (
          <AppText weight="bold" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText color={color}>{message}</AppText>}
      </ActionRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: "row", padding: spacing.md },
  content: { flex: 1, rowGap: 0 },
  withAction: { alignItems: "center" },
});

export default Notice;
