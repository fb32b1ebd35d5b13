import { and, eq, gte, isNull } from "drizzle-orm";
import { getLocalDate } from "../../calendar.js";
import {
  campaignAudienceMembers,
  campaigns,
} from "../../db/schema/campaigns.js";
import { selectPage } from "../../http/pagination.js";
import { getOwnActiveStay } from "../access/access.rules.js";
import { selectCampaignsWithLink } from "./campaignLinks.service.js";

const announcementFields = {
  id: campaigns.id,
  title: campaigns.title,
  body: campaigns.body,
  sendAt: campaigns.sendAt,
};

/** Lists the campaigns whose audience included the caller since they joined the stay, newest first. */
export function listAnnouncements(
  { db, clock },
  { caller, stayId, cursor, limit },
) {
  const stay = getOwnActiveStay(caller, stayId);
  const query = selectCampaignsWithLink(db, {
    fields: announcementFields,
    today: getLocalDate(clock.now(), stay.timezone),
  }).innerJoin(
    campaignAudienceMembers,
    eq(campaignAudienceMembers.campaignId, campaigns.id),
  );

  return selectPage(query, {
    where: and(
      eq(campaignAudienceMembers.userId, caller.userId),
      eq(campaigns.hostelId, stay.hostelId),
      gte(campaigns.startedAt, stay.joinedAt),
      isNull(campaigns.withdrawnAt),
    ),
    sortBy: { sendAt: campaigns.sendAt, id: campaigns.id },
    direction: "desc",
    cursor,
    limit,
  });
}
