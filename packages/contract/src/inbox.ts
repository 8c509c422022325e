import { z } from 'zod';
import { doneSchema, type Endpoint } from './endpoint';
import { idSchema, timeSchema } from './fields';
import { targetTypeSchema } from './moderation';

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(['message', 'moderation']),
  title: z.string(),
  body: z.string(),
  /** The thread that a tap opens. */
  conversationId: idSchema.nullable(),
  /** The kind of thing that a moderator decided on. */
  targetType: targetTypeSchema.nullable(),
  createdAt: timeSchema,
  read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/me/notices',
    summary: "List the caller's inbox, newest first",
    access: 'user',
    reply: z.object({ notices: z.array(noticeSchema) }),
  },
  markNoticesRead: {
    method: 'POST',
    path: '/me/notices/read',
    summary: 'Mark the notices up to a time as read',
    access: 'user',
    body: z.object({ upTo: timeSchema }),
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
