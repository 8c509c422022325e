import type { Item } from '@driver-alert/contract';
import { formatPrice } from '@driver-alert/core';
import type { Connected } from '../account';
import type { Engine } from './engine';

const MOST_NOTICES = 50;

/** An item that the driver passed, as it was then. */
export interface DriveByNotice {
  item: Pick<Item, 'id' | 'title' | 'priceCents' | 'currency' | 'photoUrls'>;
  notifiedAtMs: number;
  isRead: boolean;
}

interface DriveByLog {
  /** Newest first. */
  notices: DriveByNotice[];
  /** For each item that may not alert again yet. It outlasts the item's place in `notices`. */
  noticedAtMs: [string, number][];
}

/** The log stays on the phone, since it traces where the driver went. */
export function createDriveBy({ stored, nearby, clock, device }: Connected, engine: Engine) {
  const log = stored<DriveByLog>('driveBy', 1, { notices: [], noticedAtMs: [] });
  engine.send({ kind: 'noticedItems', noticedAtMs: new Map(log.getState().noticedAtMs) });

  engine.onEffect((effect) => {
    if (effect.kind !== 'itemAlert') return;
    const passed = nearby.items.getState().things.find(({ id }) => id === effect.id);
    if (!passed) return;
    const { id, title, priceCents, currency, photoUrls } = passed;
    const item = { id, title, priceCents, currency, photoUrls };
    const older = log.getState().notices.filter((notice) => notice.item.id !== id);
    log.setState({
      notices: [{ item, notifiedAtMs: clock.nowMs(), isRead: false }, ...older].slice(
        0,
        MOST_NOTICES,
      ),
      noticedAtMs: [...engine.store.getState().driveBy.noticedAtMs],
    });
    notifyOfCards();
  });

  /** The ids of the items whose cards are to be shown now, newest first: none while driving. */
  const cards = engine.slice(({ driveBy }) => (driveBy.areCardsShown ? driveBy.cardIds : []));

  /** With the app out of sight, a notification is the card. */
  function notifyOfCards() {
    if (device.foreground.get()) return;
    for (const { item } of log.getState().notices) {
      if (!cards.getState().includes(item.id)) continue;
      const price = formatPrice(item.priceCents, item.currency, device.locale);
      device.notifications.show({
        id: item.id,
        title: 'For sale nearby',
        body: `${item.title} · ${price}`,
        path: `/market/${item.id}`,
      });
      engine.send({ kind: 'dismissItems', ids: [item.id] });
    }
  }
  cards.subscribe(notifyOfCards);

  return {
    log,
    cards,
    dismiss: (ids: readonly string[]) => engine.send({ kind: 'dismissItems', ids }),
    markAllRead: () =>
      log.setState(({ notices }) => ({
        notices: notices.map((notice) => ({ ...notice, isRead: true })),
      })),
  };
}
