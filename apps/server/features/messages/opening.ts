import { threadIdsOf, type ThreadSubject } from '@driver-alert/contract';
import type { Tx } from '../../db/writes';
import { Refusal } from '../../refusal';
import { getUser, refuseSuspended } from '../accounts/service';
import { findBusiness } from '../businesses/service';
import { findItem } from '../items/service';
import { blockedRefusal, eitherBlocks } from './blocks';

async function getListing({ db, nowMs }: Tx, subject: ThreadSubject) {
  if ('itemId' in subject) {
    const { item } = (await findItem(db, subject.itemId)) ?? {};
    if (item) return { ownerId: item.sellerId, state: item.state };
  } else {
    const business = await findBusiness(db, subject.businessId, nowMs);
    if (business) return business;
  }
  throw listingGone();
}

const listingGone = () => new Refusal('not_found', 'This listing is no longer available.');

/** Gives the id of the buyer's one thread about a subject. */
export async function openThread(tx: Tx, buyerId: string, subject: ThreadSubject): Promise<string> {
  const { ownerId } = await getListing(tx, subject);
  if (ownerId === buyerId) throw new Refusal('forbidden', 'This is your own listing.');
  // Both at once, since each of two users may be writing to the other. Until then the owner
  // could still delete the listing, so it is read again.
  await tx.lock(`user:${buyerId}`, `user:${ownerId}`);
  const { state } = await getListing(tx, subject);

  const { id, externalThreadId } = threadIdsOf(subject, buyerId);
  const existing = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('externalThreadId', '=', externalThreadId)
    .executeTakeFirst();
  if (existing) return existing.id;

  refuseSuspended(await getUser(tx.db, buyerId));
  if (state !== 'active') throw listingGone();
  if (await eitherBlocks(tx.db, buyerId, ownerId)) throw blockedRefusal();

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
