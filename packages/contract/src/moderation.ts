import { z } from 'zod';
import { businessSchema } from './businesses';
import { doneSchema, type Endpoint } from './endpoint';
import { idSchema, paragraphs, timeSchema } from './fields';
import { hazardSchema } from './hazards';
import { itemSchema } from './items';
import { LIMITS } from './limits';
import { messageSchema } from './messages';

export const targetTypeSchema = z.enum(['report', 'item', 'business', 'user']);
const targetSchema = z.object({ targetType: targetTypeSchema, targetId: idSchema });
export type FlagTarget = z.infer<typeof targetSchema>;

const noteSchema = paragraphs().max(
  LIMITS.reasonLength,
  `Use at most ${LIMITS.reasonLength} characters`,
);
export const flagReasonSchema = noteSchema.min(1, 'Give a reason');

const actionSchema = z.enum(['dismiss', 'hide', 'remove', 'restore']);
export type ModerationAction = z.infer<typeof actionSchema>;

/** The owner of what is hidden may still mend it. A user who is not `visible` is suspended. */
const standingSchema = z.enum(['visible', 'hidden', 'removed']);
export type Standing = z.infer<typeof standingSchema>;

const flagSchema = z.object({
  id: idSchema,
  reason: z.string(),
  createdAt: timeSchema,
  resolved: z.boolean(),
  /** Where a user is flagged: what they and the flagger last wrote each other before, oldest first. */
  messages: z.array(
    messageSchema
      .pick({ id: true, text: true, createdAt: true })
      .extend({ isFromFlagged: z.boolean() }),
  ),
});

/** One flagged thing, with every flag on it and all that moderators have done about it. */
const caseSchema = targetSchema.extend({
  standing: standingSchema,
  /** Null once the account is deleted. For a flagged user, that user. */
  owner: z.object({ id: idSchema, displayName: z.string(), trustScore: z.int() }).nullable(),
  /** The thing itself, unless its owner has deleted it. */
  hazard: hazardSchema.optional(),
  item: itemSchema.optional(),
  business: businessSchema.optional(),
  flags: z.array(flagSchema),
  actions: z.array(
    z.object({
      id: idSchema,
      action: actionSchema,
      note: z.string(),
      moderatorName: z.string(),
      createdAt: timeSchema,
    }),
  ),
});
export type ModerationCase = z.infer<typeof caseSchema>;

export const moderationEndpoints = {
  flag: {
    method: 'POST',
    path: '/flags',
    summary: 'Ask the moderators to look at something',
    access: 'user',
    body: targetSchema.extend({ id: idSchema, reason: flagReasonSchema }),
    reply: doneSchema,
  },
  listCases: {
    method: 'GET',
    path: '/moderation/cases',
    summary: 'List what waits for a moderator, or what was last decided',
    access: 'moderator',
    query: z.object({ status: z.enum(['open', 'decided']) }),
    reply: z.object({ cases: z.array(caseSchema) }),
  },
  moderate: {
    method: 'POST',
    path: '/moderation/actions',
    summary: 'Dismiss the flags on a thing, or hide, remove or restore it',
    access: 'moderator',
    body: targetSchema.extend({ id: idSchema, action: actionSchema, note: noteSchema.default('') }),
    reply: z.object({ case: caseSchema }),
  },
} as const satisfies Record<string, Endpoint>;
