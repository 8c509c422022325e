/** The frames of the WebSocket at `/events`. Nothing is replayed: on `ready`, a client refetches. */
import { CELL_COUNT } from '@driver-alert/core';
import { z } from 'zod';
import { businessSchema } from './businesses';
import { idSchema, timeSchema } from './fields';
import { hazardSchema } from './hazards';
import { noticeSchema } from './inbox';
import { itemSchema } from './items';
import { LIMITS } from './limits';
import { conversationSchema, messageSchema } from './messages';

export const EVENTS_PATH = '/events';

/** The close code that says the token is refused or its session has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  /** Replaces the set of map cells whose changes this socket hears of. */
  z.object({
    type: z.literal('watch'),
    cells: z.array(z.int().nonnegative().lt(CELL_COUNT)).max(LIMITS.watchedCells),
  }),
  /** A browser cannot send the protocol's own ping, and has to notice a dead link too. */
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('watching') }),
  /** `now` is the server's clock, by which a phone corrects its own. */
  z.object({ type: z.literal('pong'), now: timeSchema }),
  /** Also sent as a hazard ends: one whose state is not `active` leaves the map. */
  z.object({ type: z.literal('hazardChanged'), hazard: hazardSchema }),
  z.object({ type: z.literal('itemChanged'), item: itemSchema }),
  z.object({ type: z.literal('itemGone'), id: idSchema }),
  z.object({ type: z.literal('businessChanged'), business: businessSchema }),
  z.object({ type: z.literal('businessGone'), id: idSchema }),
  z.object({ type: z.literal('messageAdded'), message: messageSchema }),
  z.object({ type: z.literal('conversationChanged'), conversation: conversationSchema }),
  z.object({ type: z.literal('noticeAdded'), notice: noticeSchema }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
