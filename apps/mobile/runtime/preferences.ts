import type { ApiRequest, User } from '@driver-alert/contract';
import { noop, replaceEqualDeep } from '@tanstack/react-query';
import type { Events } from './events';
import type { Outbox } from './outbox/outbox';
import { writesTo } from './outbox/writes';
import type { Profile, Scope } from './scope';

/** Keeps `profile` as the server has it, with the user's unsent changes on top. */
export function createPreferences({ api, profile }: Scope, events: Events, outbox: Outbox) {
  let changeCount = 0;

  const show = (change: Partial<Profile>) =>
    profile.setState((shown) => replaceEqualDeep(shown, { ...shown, ...change }));

  function showUser(user: User) {
    const unsent = writesTo('updateMe', outbox.store.getState().pending);
    show({ user: unsent.reduce((sum, { request }) => ({ ...sum, ...request.body }), user) });
  }

  async function refresh() {
    const countBefore = changeCount;
    const [{ user }, { town }] = await Promise.all([api('getMe', {}), api('getTown', {})]);
    show({ town });
    if (changeCount === countBefore) showUser(user);
  }

  // A refresh that fails is made up for at the next connection.
  events.on('ready', () => void refresh().catch(noop));
  outbox.onSent('updateMe', ({ user }) => {
    changeCount++;
    showUser(user);
  });

  return {
    /** Takes effect on this phone at once, and on the server when it can be reached. */
    update: (body: ApiRequest<'updateMe'>['body']) => {
      outbox.enqueue('updateMe', { body });
      showUser(profile.getState().user);
    },
  };
}
