import { z } from "zod";
import { campaignAudience, campaignStatus } from "../../db/schema/campaigns.js";
import { PageQuery } from "../../http/pagination.js";
import {
  HostelQuery,
  Id,
  Instant,
  InstantInput,
  requiredText,
} from "../../http/schemas.js";

const Audience = z.enum(campaignAudience.enumValues);

export const Announcement = z
  .object({
    id: Id,
    title: z.string(),
    body: z.string(),
    sendAt: Instant,
    offerId: Id.nullable(),
    dealId: Id.nullable(),
    linkTitle: z.string().nullable(),
  })
  .meta({ id: "Announcement" });

export const Campaign = z
  .object({
    ...Announcement.shape,
    hostelId: Id,
    audience: Audience,
    status: z.enum(campaignStatus.enumValues),
    isSending: z.boolean(),
    startedAt: Instant.nullable().meta({
      description: "Null while the campaign can be edited or cancelled.",
    }),
    withdrawnAt: Instant.nullable(),
    recipientCount: z.int(),
    skippedCount: z.int(),
    failedCount: z.int(),
  })
  .meta({ id: "Campaign" });

export const CampaignChanges = z
  .object({
    title: requiredText(60),
    body: requiredText(180),
    audience: Audience,
    sendAt: InstantInput.nullish(),
    offerId: Id.nullish(),
    dealId: Id.nullish(),
  })
  .refine((input) => !(input.offerId && input.dealId), {
    path: ["dealId"],
    error: "INVALID",
  });

export const CampaignInput = CampaignChanges.safeExtend({
  id: Id.optional(),
  hostelId: Id,
});

export const AudienceQuery = HostelQuery.extend({ audience: Audience });
export const AudienceCounts = z.object({
  recipientCount: z.int(),
  skippedCount: z.int(),
});

const LinkOptionList = z.array(z.object({ id: Id, title: z.string() }));
export const CampaignLinkOptions = z.object({
  offers: LinkOptionList,
  deals: LinkOptionList,
});

export const AnnouncementQuery = PageQuery.extend({ stayId: Id });
