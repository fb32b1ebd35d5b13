import { z } from "zod";
import { requestCategory, requestStatus } from "../../db/schema/requests.js";
import { HostelPageQuery, PageQuery } from "../../http/pagination.js";
import { Id, Instant, requiredText } from "../../http/schemas.js";
import { MessagePreview } from "../threads/threads.schemas.js";
import { REQUEST_FILTERS } from "./requests.service.js";

const RequestCategory = z.enum(requestCategory.enumValues);

export const RequestInput = z.object({
  id: Id.optional(),
  stayId: Id,
  category: RequestCategory,
  text: requiredText(1000),
  photoId: Id.nullish(),
});

export const RequestPhotoInput = z.object({ stayId: Id });
export const UploadedRequestPhoto = z.object({ photoId: Id });

export const StayRequestQuery = PageQuery.extend({ stayId: Id });

export const StaffRequestQuery = HostelPageQuery.extend({
  filter: z.enum(Object.keys(REQUEST_FILTERS)).default("active"),
});

export const GuestRequest = z
  .object({
    id: Id,
    threadId: Id,
    hostelId: Id,
    stayId: Id,
    guestName: z.string(),
    room: z.string().nullable(),
    category: RequestCategory,
    text: z.string(),
    photoUrl: z.string().nullable().meta({
      description: "A path relative to the API. It needs the session.",
    }),
    status: z.enum(requestStatus.enumValues),
    claimedBy: Id.nullable(),
    claimedByName: z.string().nullable(),
    createdAt: Instant,
    openedAt: Instant,
    resolvedAt: Instant.nullable(),
    lastMessage: MessagePreview.nullable(),
    lastMessageAt: Instant.nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: "GuestRequest" });
