import { noop } from '@tanstack/react-query';
import type { Events } from './events';
import type { Outbox } from './outbox/outbox';
import type { Scope } from './scope';

export type Blocks = ReturnType<typeof createBlocks>;

/** Whom the user blocks. The phone leaves their listings out, as the map's replies serve everyone. */
export function createBlocks({ api, stored }: Scope, events: Events, outbox: Outbox) {
  const store = stored<{ userIds: string[] }>('blocks', 1, { userIds: [] });
  let askedCount = 0;

  function refresh() {
    const turn = ++askedCount;
    api('listBlocks', {}).then(({ users }) => {
      if (turn === askedCount) store.setState({ userIds: users.map(({ id }) => id) });
    }, noop);
  }

  // A refresh that fails is made up for at the next connection.
  events.on('ready', refresh);
  outbox.onSent('blockUser', refresh);
  outbox.onSent('unblockUser', refresh);
  return store;
}
