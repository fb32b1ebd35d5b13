import { z } from "zod";
import { notificationKind } from "../../db/schema/notifications.js";
import { Id, Instant } from "../../http/schemas.js";
import { MUTABLE_KINDS } from "./notifications.rules.js";

const NotificationTarget = z
  .looseObject({
    type: z.string(),
    id: Id,
    stayId: Id.nullish(),
    threadId: Id.nullish(),
    campaignId: Id.optional(),
  })
  .meta({ id: "NotificationTarget" });

export const NotificationContent = z.object({
  hostelId: Id,
  kind: z.enum(notificationKind.enumValues),
  title: z.string(),
  body: z.string(),
  target: NotificationTarget,
});

export const Notification = NotificationContent.extend({
  id: Id,
  isStaffOnly: z.boolean(),
  readAt: Instant.nullable(),
  createdAt: Instant,
}).meta({
  id: "Notification",
});

export const NotificationIds = z.object({ ids: z.array(Id).max(200) });

const MutableKind = z.enum(MUTABLE_KINDS);

export const NotificationPreferences = z.object({
  mutedKinds: z.array(MutableKind),
});
export const NotificationKindParams = z.object({ kind: MutableKind });
export const NotificationPreferenceInput = z.object({ isEnabled: z.boolean() });
export const UnreadNotificationCount = z.object({ unreadCount: z.int() });
