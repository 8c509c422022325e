import type { Conversation } from '@driver-alert/contract';

export const describeSubject = ({ subject, sold }: Conversation): string =>
  sold ? `Sold · ${subject}` : subject;

/** The other side's block or suspension is not the user's to know. */
export function describeClosing(conversation: Conversation): string {
  const { blockedByMe, counterpartName, buyerId, ownerId, itemId, businessId } = conversation;
  if (blockedByMe) return `You blocked ${counterpartName}.`;
  if (buyerId === null || ownerId === null) return 'They have deleted their account.';
  if ((itemId ?? businessId) === null)
    return 'The listing was deleted, so this conversation is closed.';
  return 'This conversation is closed.';
}
