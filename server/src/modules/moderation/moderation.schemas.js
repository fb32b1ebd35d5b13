import { z } from "zod";
import { reportReason, reportStatus } from "../../db/schema/moderation.js";
import { HostelPageQuery } from "../../http/pagination.js";
import { Id, IdParams, Instant } from "../../http/schemas.js";
import { Message } from "../threads/threads.schemas.js";

const ReportReason = z.enum(reportReason.enumValues);
const ReportStatus = z.enum(reportStatus.enumValues);

export const ReportInput = z.object({ reason: ReportReason });

export const ReportQuery = HostelPageQuery.extend({
  status: ReportStatus.default("open"),
});

export const Report = z
  .object({
    id: Id,
    reason: ReportReason,
    status: ReportStatus,
    createdAt: Instant,
    reporterName: z.string(),
    isAuthorMuted: z.boolean(),
    message: Message,
    activity: z
      .object({ id: Id, title: z.string(), meetingPoint: z.string() })
      .nullable(),
  })
  .meta({ id: "Report" });

export const MuteParams = IdParams.extend({ userId: Id });

export const RestrictedUser = z
  .object({ id: Id, displayName: z.string() })
  .meta({ id: "RestrictedUser" });

export const MutedUser = RestrictedUser.extend({
  room: z.string().nullable().meta({
    description: "The room of the guest's latest booking at the hostel.",
  }),
  mutedByName: z.string().nullable(),
  mutedAt: Instant,
}).meta({ id: "MutedUser" });
