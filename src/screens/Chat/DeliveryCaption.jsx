import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import AppText from "@components/AppText";
import Button from "@components/Button";
import IconText from "@components/IconText";
import Row from "@components/Row";
import { useCurrentHostel } from "@hooks/useAccount";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { retryMessage } from "@redux/outboxThunks";
import { formatLocalTime } from "@utils/dates";

/** The line under the user's own message: a retry, "Sending", "Seen" or the time. */
const DeliveryCaption = ({ message, readAt, canRetry, showsTime }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { timezone } = useCurrentHostel();
  const hasFailed = message.deliveryStatus === "failed";
  useAnnouncement(hasFailed ? t("chat.notSent") : null);

  if (hasFailed) {
    return (
      <Row gap="sm" justify="flex-end" style={styles.failure}>
        <View role="alert">
          <IconText icon={CircleAlert} text={t("chat.notSent")} color="error" />
        </View>
        {canRetry && (
          <Button
            title={t("common.retry")}
            variant="secondary"
            isSmall
            requiresConnection
            onPress={() => dispatch(retryMessage(message))}
          />
        )}
      </Row>
    );
  }
  if (!readAt && !showsTime) {
    return null;
  }

  const sentText = message.deliveryStatus
    ? t("chat.sending")
    : formatLocalTime(message.createdAt, timezone);
  return (
    <AppText variant="caption" color="textSecondary">
      {readAt
        ? t("chat.seen", { time: formatLocalTime(readAt, timezone) })
        : sentText}
    </AppText>
  );
};

const styles = StyleSheet.create({ failure: { flexWrap: "wrap", rowGap: 0 } });

export default DeliveryCaption;
