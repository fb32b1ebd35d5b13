import { z } from "zod";
import { feedbackTrigger } from "../../db/schema/feedback.js";
import { createPageSchema, HostelPageQuery } from "../../http/pagination.js";
import { Id, Instant, optionalText, requiredText } from "../../http/schemas.js";

const MAX_QUESTION_COUNT = 15;

export const FeedbackTrigger = z.enum(feedbackTrigger.enumValues);
export const Score = z.int().min(1).max(5);
export const CommentInput = optionalText(2000);

// An id is a key of `answers`, so it must not name a property that every object inherits.
const QuestionId = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));

const FeedbackQuestion = z
  .object({
    id: QuestionId,
    type: z.enum(["rating", "text"]),
    label: requiredText(120),
  })
  .meta({ id: "FeedbackQuestion" });

const Questions = z
  .array(FeedbackQuestion)
  .max(MAX_QUESTION_COUNT)
  .refine(
    (questions) =>
      new Set(questions.map(({ id }) => id)).size === questions.length,
  );

export const FeedbackForm = z
  .object({
    id: Id,
    hostelId: Id,
    trigger: FeedbackTrigger,
    questions: Questions,
    active: z.boolean(),
    createdAt: Instant,
  })
  .meta({ id: "FeedbackForm" });

export const FeedbackFormInput = z.object({
  id: Id.optional(),
  hostelId: Id,
  trigger: FeedbackTrigger,
  questions: Questions,
  active: z.boolean().default(true),
});

export const FeedbackFormChanges = z
  .object({
    trigger: FeedbackTrigger,
    questions: Questions,
    active: z.boolean(),
  })
  .partial();

const FeedbackPrompt = z
  .object({
    formId: Id,
    trigger: FeedbackTrigger,
    promptAt: Instant.nullable(),
    isDue: z.boolean(),
  })
  .meta({ id: "FeedbackPrompt" });

export const FeedbackPromptQuery = z.object({ stayId: Id });

export const FeedbackPromptList = createPageSchema(FeedbackPrompt).extend({
  followUpAlertId: Id.nullable(),
});

export const FeedbackInput = z.object({
  id: Id.optional(),
  stayId: Id,
  formId: Id,
  overallScore: Score,
  answers: z.record(QuestionId, z.union([Score, CommentInput])).default({}),
});

export const FeedbackResponse = z
  .object({
    id: Id,
    hostelId: Id,
    stayId: Id,
    formId: Id.nullable(),
    trigger: FeedbackTrigger,
    questions: Questions,
    answers: z.record(z.string(), z.union([Score, z.string()])),
    overallScore: Score,
    unhappy: z.boolean(),
    comment: z.string().nullable(),
    reviewUrl: z.string().nullable(),
    guestName: z.string().nullable(),
    room: z.string().nullable(),
    createdAt: Instant,
  })
  .meta({ id: "FeedbackResponse" });

export const FeedbackResponseQuery = HostelPageQuery.extend({
  filter: z.enum(["all", "unhappy"]).default("all"),
});
