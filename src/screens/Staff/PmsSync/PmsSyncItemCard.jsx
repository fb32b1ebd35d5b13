import { useTranslation } from "react-i18next";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useRetryPmsSyncItemMutation } from "@api";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import { useCurrentHostel } from "@hooks/useAccount";
import { formatLocalDateTime, formatLocalTime } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";
import { joinDetails } from "@utils/text";
import PmsSyncBadge from "./PmsSyncBadge";

/** The last error of `item`, with its next attempt or a retry button. */
const AttemptSummary = ({ item }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();
  const [retryItem] = useRetryPmsSyncItemMutation();
  const isFailed = item.status === "failed";

  const retryButton = isFailed && (
    <Button
      title={t("pmsSync.retry")}
      icon={RotateCw}
      isSmall
      requiresConnection
      onPress={() => retryItem({ id: item.id }).unwrap()}
    />
  );

  return (
    <Column>
      <AppText variant="small" color={isFailed ? "error" : "warning"}>
        {getErrorMessage({ code: item.lastErrorCode })}
      </AppText>
      <ActionRow action={retryButton}>
        <AppText variant="small" color="textSecondary">
          {joinDetails([
            t("pmsSync.attempts", { count: item.attemptCount }),
            item.nextAttemptAt &&
              t("pmsSync.nextAttempt", {
                time: formatLocalTime(item.nextAttemptAt, timezone),
              }),
          ])}
        </AppText>
      </ActionRow>
    </Column>
  );
};

/** @param {{ item: import("@api/generated/schema").PmsSyncItem }} props */
const PmsSyncItemCard = ({ item }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();

  return (
    <Card>
      <ActionRow action={<PmsSyncBadge status={item.status} />}>
        <AppText weight="medium">
          {joinDetails([
            t(`pmsSync.eventTypes.${item.eventType}`),
            item.surname,
          ])}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {joinDetails([
            item.reference,
            formatLocalDateTime(item.createdAt, timezone),
          ])}
        </AppText>
      </ActionRow>
      {Boolean(item.lastErrorCode) && <AttemptSummary item={item} />}
    </Card>
  );
};

export default PmsSyncItemCard;
