import { z } from "zod";
import { threadKind } from "../../db/schema/threads.js";
import { HostelPageQuery } from "../../http/pagination.js";
import {
  CalendarDate,
  HostelQuery,
  Id,
  Instant,
  optionalText,
} from "../../http/schemas.js";
import { MessagePreview } from "../threads/threads.schemas.js";

export const UnreadCountQuery = HostelQuery.extend({ stayId: Id.optional() });

export const UnreadCounts = z
  .object({
    threads: z.array(
      z.object({
        id: Id,
        kind: z.enum(threadKind.enumValues),
        unreadCount: z.int(),
      }),
    ),
  })
  .meta({ id: "UnreadCounts" });

export const StaffInboxCounts = z
  .object({
    requestCounts: z.object({
      active: z.int(),
      unclaimed: z.int(),
      mine: z.int(),
    }),
    unreadOwnRequestCount: z.int(),
    unreadChatCount: z.int(),
    openReportCount: z.int(),
  })
  .meta({ id: "StaffInboxCounts" });

export const StaffChat = z
  .object({
    id: Id.meta({ description: "The id of both the thread and its stay." }),
    guestName: z.string(),
    room: z.string().nullable(),
    lastMessage: MessagePreview.nullable(),
    lastMessageAt: Instant,
    unreadCount: z.int(),
  })
  .meta({ id: "StaffChat" });

export const ChatRecipientQuery = HostelPageQuery.extend({
  search: optionalText(100),
});

export const ChatRecipient = z
  .object({
    id: Id.meta({
      description: "The id of both the stay and its staff thread.",
    }),
    guestName: z.string(),
    room: z.string().nullable(),
    arrival: CalendarDate,
    departure: CalendarDate,
  })
  .meta({ id: "ChatRecipient" });
