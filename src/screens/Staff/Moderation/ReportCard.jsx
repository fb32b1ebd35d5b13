import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import VolumeX from "lucide-react-native/icons/volume-x";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import Card from "@components/Card";
import Column from "@components/Column";
import IconText from "@components/IconText";
import Row from "@components/Row";
import ActionMenuButton from "@screens/Chat/ActionMenuButton";
import { useModerationActions } from "@screens/Community/useModerationActions";
import { formatTimeAgo } from "@utils/dates";
import { joinDetails } from "@utils/text";
import ReportDecisionButtons from "./ReportDecisionButtons";

/** @param {{ report: import("@api/generated/schema").Report }} props */
const ReportCard = ({ report }) => {
  const { t } = useTranslation();
  const { message, activity, reason, reporterName, isAuthorMuted, createdAt } =
    report;
  const actions = useModerationActions({ ...message, isAuthorMuted });
  const reportedText = activity
    ? joinDetails([activity.title, activity.meetingPoint])
    : message.text;
  const isDismissed =
    report.status === "resolved" && message.status === "visible";

  return (
    <Card>
      <Row>
        <Avatar name={message.authorName} />
        <Column isFlexible>
          <AppText weight="medium" numberOfLines={2}>
            {message.authorName}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails([
              t("reportList.reporter", { name: reporterName }),
              formatTimeAgo(createdAt),
            ])}
          </AppText>
        </Column>
        <ActionMenuButton
          label={t("chat.options")}
          menu={{ title: message.authorName, message: reportedText, actions }}
        />
      </Row>
      <Card tone="neutral" style={styles.quote}>
        {activity && (
          <IconText icon={CalendarDays} text={t("activity.title")} />
        )}
        <AppText>{reportedText}</AppText>
      </Card>
      <Row gap="sm" style={styles.badges}>
        <Badge
          tone="error"
          icon={Flag}
          label={t(`moderation.reasons.${reason}`)}
        />
        {isDismissed && (
          <Badge
            tone="success"
            icon={Check}
            label={t("reportList.dismissed")}
          />
        )}
        {message.status === "hidden" && (
          <Badge icon={EyeOff} label={t("chat.hiddenFromGuests")} />
        )}
        {isAuthorMuted && (
          <Badge icon={VolumeX} label={t("reportList.authorMuted")} />
        )}
      </Row>
      {report.status === "open" && <ReportDecisionButtons report={report} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  quote: { gap: spacing.xs, padding: spacing.md },
  badges: { flexWrap: "wrap" },
});

export default ReportCard;
