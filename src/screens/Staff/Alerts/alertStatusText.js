import { t } from "i18next";
import { addDays, formatStayDate, getLocalDate } from "@utils/dates";
import { getFirstName } from "@utils/text";

export function describeDeparture(departure, timezone) {
  const today = getLocalDate(timezone);
  if (departure === today) {
    return t("alerts.leavesToday");
  }
  if (departure === addDays(today, 1)) {
    return t("alerts.leavesTomorrow");
  }
  return t(departure < today ? "alerts.leftOn" : "alerts.leavesOn", {
    date: formatStayDate(departure),
  });
}

function describeOutcome({ followUpScore, isFollowUpRequested }) {
  if (followUpScore) {
    return t("alerts.followUpScore", { score: followUpScore });
  }
  return t(isFollowUpRequested ? "alerts.followUpPending" : "alerts.resolved");
}

/** Returns the guest's departure for an open alert, the owner for a claimed one, and otherwise the outcome. */
export function getAlertStatusText(alert, { userId, timezone }) {
  if (alert.status === "open") {
    return describeDeparture(alert.departure, timezone);
  }
  if (alert.status === "resolved") {
    return describeOutcome(alert);
  }
  return alert.claimedBy === userId
    ? t("alerts.claimedByYou")
    : t("alerts.claimedBy", { name: getFirstName(alert.claimerName) });
}
