import {
  HAZARD_TYPES,
  MAX_ALERT_DISTANCE_M,
  MIN_ALERT_DISTANCE_M,
  UNITS,
} from '@driver-alert/core';
import { z } from 'zod';
import { doneSchema, type Endpoint } from './endpoint';
import { idSchema, line, timeSchema } from './fields';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long')
  .pipe(z.email('Enter an e-mail address such as name@example.com'));

export const displayNameSchema = line()
  .min(2, 'Use at least 2 characters')
  .max(30, 'Use at most 30 characters');

const alertPrefsSchema = z.object({
  types: z.array(z.enum(HAZARD_TYPES)).max(HAZARD_TYPES.length),
  distanceM: z.int().min(MIN_ALERT_DISTANCE_M).max(MAX_ALERT_DISTANCE_M),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Null until the user has chosen one. */
  displayName: z.string().nullable(),
  role: z.enum(['user', 'moderator']),
  trustScore: z.int(),
  createdAt: timeSchema,
  alertPrefs: alertPrefsSchema,
  units: z.enum(UNITS),
  /** Whether a message that stays unread is followed by an e-mail. */
  mailUnread: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

const userReply = z.object({ user: userSchema });

export const accountEndpoints = {
  requestLink: {
    method: 'POST',
    path: '/auth/link',
    summary: 'Mail a sign-in link and code',
    access: 'guest',
    body: z.object({ email: emailSchema }),
    reply: doneSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a mailed code for a session',
    access: 'guest',
    body: z.object({
      email: emailSchema,
      code: z.string().trim().min(1, 'Enter the code from the e-mail').max(64),
    }),
    reply: userReply.extend({ token: z.string() }),
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End this session',
    access: 'user',
    reply: doneSchema,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read the account',
    access: 'user',
    reply: userReply,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name or preferences',
    access: 'user',
    body: userSchema
      .pick({ alertPrefs: true, units: true, mailUnread: true })
      .extend({ displayName: displayNameSchema })
      .partial(),
    reply: userReply,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
