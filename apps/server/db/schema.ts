import type { Kysely } from 'kysely';
import * as accounts from './migrations/accounts';
import * as businesses from './migrations/businesses';
import * as hazards from './migrations/hazards';
import * as inbox from './migrations/inbox';
import * as items from './migrations/items';
import * as jobs from './migrations/jobs';
import * as messages from './migrations/messages';
import * as moderation from './migrations/moderation';
import * as photos from './migrations/photos';

export type Tables = jobs.Tables &
  accounts.Tables &
  hazards.Tables &
  photos.Tables &
  items.Tables &
  businesses.Tables &
  messages.Tables &
  inbox.Tables &
  moderation.Tables;

/** Applied in this order, each once. A table comes after the tables that it refers to. */
export const MIGRATIONS: Record<string, { up: (db: Kysely<unknown>) => Promise<void> }> = {
  jobs,
  accounts,
  hazards,
  photos,
  items,
  businesses,
  messages,
  inbox,
  moderation,
};
