import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";

const OVERDUE_MINUTES = 15;

const WaitingTime = ({ openedAt, nowMs }) => {
  const { t } = useTranslation();
  const minutes = Math.max(
    1,
    Math.floor((nowMs - Date.parse(openedAt)) / 60_000),
  );
  const isOverdue = minutes >= OVERDUE_MINUTES;

  return (
    <AppText
      variant="caption"
      weight={isOverdue ? "medium" : "regular"}
      color={isOverdue ? "error" : "textSecondary"}
    >
      {minutes < 60
        ? t("staffInbox.waitingMinutes", { minutes })
        : t("staffInbox.waitingHours", { hours: Math.floor(minutes / 60) })}
    </AppText>
  );
};

export default WaitingTime;
