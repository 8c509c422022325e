import { formatPrice, type DriveItem } from '@driver-alert/core';
import type { Connected } from '../account';
import type { Engine } from './engine';

const MOST_NOTICES = 50;

/** An item that the driver passed, as it was then. */
interface DriveByNotice {
  item: Pick<DriveItem, 'id' | 'title' | 'priceCents' | 'currency' | 'photoUrls'>;
  notifiedAtMs: number;
  isRead: boolean;
}

interface DriveByLog {
  /** Newest first. */
  notices: DriveByNotice[];
  /** For each item that may not alert again yet. It outlasts the item's place in `notices`. */
  noticedAtMs: [string, number][];
}

const noticeOf = (
  { id, title, priceCents, currency, photoUrls }: DriveItem,
  notifiedAtMs: number,
): DriveByNotice => ({
  item: { id, title, priceCents, currency, photoUrls },
  notifiedAtMs,
  isRead: false,
});

/** The log stays on the phone, since it traces where the driver went. */
export function createDriveBy({ stored, clock, device }: Connected, engine: Engine) {
  const log = stored<DriveByLog>('driveBy', 1, { notices: [], noticedAtMs: [] });
  engine.send({ kind: 'noticedItems', noticedAtMs: new Map(log.getState().noticedAtMs) });

  // Once for each sentence, which a street market may fill with hundreds of items.
  engine.store.subscribe(({ driveBy: { told, noticedAtMs } }, before) => {
    if (told === before.driveBy.told) return;
    const isNew = ({ id }: { id: string }) =>
      (noticedAtMs.get(id) ?? 0) > (before.driveBy.noticedAtMs.get(id) ?? 0);
    const notices = [
      ...told.filter(isNew).map((item) => noticeOf(item, clock.nowMs())),
      ...log.getState().notices.filter(({ item }) => !isNew(item)),
    ].slice(0, MOST_NOTICES);
    log.setState({ notices, noticedAtMs: [...noticedAtMs] });
  });

  /** The ids of the items whose cards are to be shown now, newest first: none while driving. */
  const cards = engine.slice(({ driveBy }) => (driveBy.areCardsShown ? driveBy.cardIds : []));

  const dismiss = (ids: readonly string[]) => engine.send({ kind: 'dismissItems', ids });

  // With the app out of sight, a notification is the card.
  cards.subscribe((ids) => {
    if (device.foreground.get() || ids.length === 0) return;
    for (const { item } of log.getState().notices) {
      if (!ids.includes(item.id)) continue;
      const price = formatPrice(item.priceCents, item.currency, device.locale);
      device.notifications.show({
        id: item.id,
        title: 'For sale nearby',
        body: `${item.title} · ${price}`,
        path: `/market/${item.id}`,
      });
    }
    dismiss(ids);
  });

  return {
    log,
    cards,
    dismiss,
    markAllRead: () =>
      log.setState(({ notices }) => ({
        notices: notices.map((notice) => ({ ...notice, isRead: true })),
      })),
  };
}
