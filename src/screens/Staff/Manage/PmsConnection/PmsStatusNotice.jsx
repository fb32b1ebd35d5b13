import { useTranslation } from "react-i18next";
import Notice from "@components/Notice";
import { useCurrentHostel } from "@hooks/useAccount";
import { formatLocalDateTime } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";

const PmsStatusNotice = ({ connection: { lastAttemptAt, lastErrorCode } }) => {
  const { t } = useTranslation();
  const { timezone } = useCurrentHostel();

  if (!lastAttemptAt) {
    return (
      <Notice
        title={t("pmsConnection.untestedTitle")}
        message={t("pmsConnection.untestedMessage")}
      />
    );
  }
  return (
    <Notice
      tone={lastErrorCode ? "error" : "success"}
      title={
        lastErrorCode
          ? getErrorMessage({ code: lastErrorCode })
          : t("pmsConnection.workingTitle")
      }
      message={t("pmsConnection.lastAttempt", {
        time: formatLocalDateTime(lastAttemptAt, timezone),
      })}
    />
  );
};

export default PmsStatusNotice;
