import { useTranslation } from "react-i18next";
import Lock from "lucide-react-native/icons/lock";
import Notice from "@components/Notice";
import { formatCountdown } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";

const JoinErrorNotice = ({ error, lockSeconds }) => {
  const { t } = useTranslation();

  if (lockSeconds > 0) {
    return (
      <Notice
        tone="error"
        icon={Lock}
        title={t("joinStay.lockedTitle")}
        message={t("joinStay.lockedMessage", {
          countdown: formatCountdown(lockSeconds),
        })}
      />
    );
  }
  // An expired lock needs no message, and the hostel choice has its own list.
  if (
    !error ||
    error.code === "JOIN_LOCKED" ||
    error.code === "HOSTEL_AMBIGUOUS"
  ) {
    return null;
  }
  if (error.code !== "BOOKING_NOT_FOUND") {
    return <Notice tone="error" message={getErrorMessage(error)} />;
  }

  // Only a join by reference has a count of remaining attempts.
  const count = error.details?.remainingAttemptCount;
  if (count === undefined) {
    return (
      <Notice
        tone="error"
        title={t("joinStay.codeExpiredTitle")}
        message={t("joinStay.codeExpiredMessage")}
      />
    );
  }
  return (
    <Notice
      tone="error"
      title={t("errors.BOOKING_NOT_FOUND")}
      message={t("joinStay.notFoundMessage", { count })}
    />
  );
};

export default JoinErrorNotice;
