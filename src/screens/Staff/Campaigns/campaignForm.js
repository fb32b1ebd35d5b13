import { formatLocalTime, getInstant, getLocalDate } from "@utils/dates";
import moment from "@utils/moment";

// The `link` field is this value, "offer:<id>" or "deal:<id>".
export const NO_LINK = "none";

export function formatLink({ offerId, dealId }) {
  if (offerId) {
    return `offer:${offerId}`;
  }
  return dealId ? `deal:${dealId}` : NO_LINK;
}

/** Starts from `campaign`, if given. Only a scheduled one keeps its time; otherwise the next full hour is suggested. */
export function buildFormValues(campaign = {}, timezone) {
  const isScheduled = campaign.status === "scheduled";
  const sendAt = isScheduled
    ? campaign.sendAt
    : moment().tz(timezone).add(1, "hour").startOf("hour").toISOString();

  return {
    title: campaign.title ?? "",
    body: campaign.body ?? "",
    audience: campaign.audience ?? "in_house",
    timing: isScheduled ? "scheduled" : "now",
    date: getLocalDate(timezone, sendAt),
    time: formatLocalTime(sendAt, timezone),
    link: formatLink(campaign),
  };
}

export function buildCampaignInput(
  { timing, date, time, link, ...content },
  timezone,
) {
  const [linkType, linkId] = link.split(":");

  return {
    ...content,
    sendAt:
      timing === "scheduled" ? getInstant({ date, time, timezone }) : null,
    offerId: linkType === "offer" ? linkId : null,
    dealId: linkType === "deal" ? linkId : null,
  };
}
