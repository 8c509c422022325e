import { randomUUID } from 'node:crypto';
import type { ParsedRequest } from '@driver-alert/contract';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { getUser, refuseSuspended } from '../accounts/service';
import { findBusiness } from '../businesses/service';
import { findItem } from '../items/service';
import { blockedRefusal, eitherBlocks } from './blocks';

type Subject = ParsedRequest<'openConversation'>['body'];

async function getListing({ db, nowMs }: Tx, subject: Subject) {
  if ('itemId' in subject) {
    const { item } = (await findItem(db, subject.itemId)) ?? {};
    if (item) return { key: `item:${item.id}`, ownerId: item.sellerId, state: item.state };
  } else {
    const business = await findBusiness(db, subject.businessId, nowMs);
    if (business) return { ...business, key: `business:${business.id}` };
  }
  throw listingGone();
}

const listingGone = () => new Refusal('not_found', 'This listing is no longer available.');

/** Gives the id of the buyer's one thread about a subject. */
export async function openThread(tx: Tx, buyerId: string, subject: Subject): Promise<string> {
  const { ownerId } = await getListing(tx, subject);
  if (ownerId === buyerId) throw new Refusal('forbidden', 'This is your own listing.');
  // Both at once, since each of two users may be writing to the other. Until then the owner
  // could still delete the listing, so it is read again.
  await tx.lock(`user:${buyerId}`, `user:${ownerId}`);
  const { key, state } = await getListing(tx, subject);

  const externalThreadId = `${key}:${buyerId}`;
  const existing = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('externalThreadId', '=', externalThreadId)
    .executeTakeFirst();
  if (existing) return existing.id;

  refuseSuspended(await getUser(tx.db, buyerId));
  if (state !== 'active') throw listingGone();
  if (await eitherBlocks(tx.db, buyerId, ownerId)) throw blockedRefusal();

  const id = randomUUID();
  await tx.db
    .insertInto('conversations')
    .values({ ...subject, id, externalThreadId, buyerId, ownerId, lastSeq: 0 })
    .execute();
  const start = { conversationId: id, deliveredSeq: 0, readSeq: 0 };
  await tx.db
    .insertInto('conversationSides')
    .values([
      { ...start, userId: buyerId, counterpartId: ownerId },
      { ...start, userId: ownerId, counterpartId: buyerId },
    ])
    .execute();
  return id;
}
