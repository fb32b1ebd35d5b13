import i18n, { t } from "i18next";

/** "4.5" */
export function formatScore(score) {
  return new Intl.NumberFormat(i18n.language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  }).format(score);
}

/** "40 s", "4 min" or "3 h" */
export function formatReplyTime(secondCount) {
  if (secondCount < 60) {
    return t("insights.seconds", { value: Math.round(secondCount) });
  }
  const minuteCount = Math.round(secondCount / 60);
  return minuteCount < 120
    ? t("insights.minutes", { value: minuteCount })
    : t("insights.hours", { value: Math.round(minuteCount / 60) });
}

const COMPARISONS = {
  percent: {
    getImprovement: (current, previous) =>
      Math.round((100 * (current - previous)) / previous),
    formatSize: String,
  },
  points: {
    getImprovement: (current, previous) => current - previous,
    formatSize: String,
  },
  replyTime: {
    getImprovement: (current, previous) => Math.round(previous - current),
    formatSize: formatReplyTime,
  },
};

/**
 * Words the change from `previous` to `current`. Either is null when its period has no data.
 * @param {"percent" | "points" | "replyTime"} unit
 * @returns {{ text: string, color: string }}
 */
export function describeChange(unit, current, previous) {
  const { getImprovement, formatSize } = COMPARISONS[unit];
  const improvement = getImprovement(current, previous);
  // A percentage of zero is not finite.
  if (current === null || previous === null || !Number.isFinite(improvement)) {
    return { text: t("insights.changes.unknown"), color: "textSecondary" };
  }
  if (improvement === 0) {
    return { text: t("insights.changes.none"), color: "textSecondary" };
  }

  const count = Math.abs(improvement);
  const direction = improvement > 0 ? "better" : "worse";
  return {
    text: t(`insights.changes.${unit}.${direction}`, {
      count,
      size: formatSize(count),
    }),
    color: improvement > 0 ? "success" : "error",
  };
}
