import { z } from "zod";
import { messageStatus } from "../../db/schema/threads.js";
import { createPageSchema, PageQuery } from "../../http/pagination.js";
import { Id, Instant, requiredText } from "../../http/schemas.js";
import { POST_RESTRICTIONS } from "./threads.rules.js";

const Sequence = z.int32().min(0);
const SequenceParameter = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(Sequence);

const MessageText = requiredText(2000);

export const MessageInput = z.object({ id: Id.optional(), text: MessageText });

export const MessageQuery = PageQuery.extend({
  afterSequence: SequenceParameter.optional(),
  cursor: SequenceParameter.optional(),
});

export const Message = z
  .object({
    id: Id,
    threadId: Id,
    sequence: Sequence,
    changeSequence: Sequence,
    authorId: Id.nullable(),
    authorName: z.string().nullable(),
    isFromStaff: z.boolean(),
    text: z.string().nullable(),
    activityId: Id.nullable(),
    status: z.enum(messageStatus.enumValues),
    createdAt: Instant,
  })
  .meta({ id: "Message" });

export const MessagePage = createPageSchema(Message)
  .extend({
    latestSequence: Sequence,
    lastReadSequence: Sequence.meta({
      description: "How far the caller has read. 0 before their first receipt.",
    }),
    visibilityKey: z.string().meta({
      description:
        "When it changes, discard the cached messages and load them again.",
    }),
    isStaffView: z.boolean().meta({
      description: "True for staff. The app does not persist such a page.",
    }),
    postRestriction: z.enum(POST_RESTRICTIONS).nullable(),
    recipientReceipt: z
      .object({ lastReadSequence: Sequence, readAt: Instant })
      .nullable()
      .meta({
        description: "How far the other side of a private thread has read.",
      }),
  })
  .meta({ id: "MessagePage" });

export const MessagePreview = z.object({
  text: z.string(),
  authorId: Id,
  authorName: z.string(),
  isFromStaff: z.boolean(),
});

export const ReadReceiptInput = z.object({ lastReadSequence: Sequence });
