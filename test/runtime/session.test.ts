import { UnreachableError } from '@driver-alert/contract';
import { HOUR_MS, SECOND_MS } from '@driver-alert/core';
import { expect, test } from 'vitest';
import { north } from '../server/support/hazards';
import { outcomeOf, startTown } from '../server/support/town';
import { eventually, signedInApp, startApp } from './support/app';

const everythingOn = ({ storage, keychain }) =>
  JSON.stringify(
    [storage, keychain].flatMap((each) => each.keys().map((key) => [key, each.get(key)])),
  );

test('an app that starts offline stays signed in', async () => {
  const app = await signedInApp(await startTown());
  const { user, town } = (await app.restart('offline')).account.profile.getState();
  expect([user.email, town.name]).toEqual(['ana@example.org', 'Testville']);
});

test('signing out ends the session and leaves nothing of the account on the phone', async () => {
  const town = await startTown();
  const app = await signedInApp(town);
  const { token, profile, whereabouts } = app.account;
  const traces = [token, profile.getState().user.id, 'ana@example.org'];
  for (const trace of traces) expect(everythingOn(app.phone)).toContain(trace);

  await app.session.signOut();
  whereabouts.setState({ here: north(500) });

  for (const trace of traces) expect(everythingOn(app.phone)).not.toContain(trace);
  await eventually(() => outcomeOf(town.client(token)('getMe', {}))).toBe('signed_out');
});

test.each(['socket', 'request'])(
  'a token that is refused on a %s signs the user out',
  async (way) => {
    const town = await startTown();
    const app = await signedInApp(town);
    const { api, token } = app.account;
    if (way === 'request') {
      app.phone.setLink('stalled');
      app.phone.setLink('online');
    }
    await town.client(token)('signOut', {});
    if (way === 'request') await outcomeOf(api('getMe', {}));

    await eventually(() => app.account).toBeNull();
    expect(app.session.store.getState().endedByServer).toEqual({ hadUnsentWrites: false });
  },
);

test("a restored backup's account is cleared when someone else signs in", async () => {
  const first = await signedInApp(await startTown());
  const { id } = first.account.profile.getState().user;
  for (const key of first.phone.keychain.keys()) first.phone.keychain.remove(key);

  const app = await first.restart();
  expect(app.account).toBeNull();
  await app.signIn('bruno');
  expect(everythingOn(app.phone)).not.toContain(id);
});

test('an account that could not be deleted stays signed in', async () => {
  const app = await signedInApp(await startTown());
  app.phone.setLink('offline');
  await expect(app.session.deleteAccount()).rejects.toThrow(UnreachableError);
  expect(app.account).not.toBeNull();
});

test('a sign-in that is cut off after the code was spent can be tried again', async () => {
  const town = await startTown();
  const app = await startApp(town);
  const email = 'ana@example.org';
  await app.session.requestCode(email);
  const credentials = { email, code: town.mailbox.lastCode(email) };

  app.wire.fetch = (url, init) => (url.endsWith('/town') ? Promise.reject() : fetch(url, init));
  await expect(app.session.signIn(credentials)).rejects.toThrow(UnreachableError);
  app.wire.fetch = fetch;
  await app.session.signIn(credentials);

  expect(app.account.profile.getState().user.email).toBe(email);
});

test("another town's server is taken only once it answers, and is remembered", async () => {
  const [home, other] = await Promise.all([startTown(), startTown()]);
  const app = await startApp(home);
  app.phone.setLink('offline');
  await expect(app.session.chooseServer(other.url)).rejects.toThrow(UnreachableError);
  expect(app.session.store.getState().serverUrl).toBe(home.url);

  app.phone.setLink('online');
  await app.session.chooseServer(other.url);
  expect((await app.restart()).session.store.getState().serverUrl).toBe(other.url);
});

test('a preference takes effect offline, and outlasts a restart and the reconnection', async () => {
  const town = await startTown();
  const first = await signedInApp(town);
  first.phone.setLink('offline');
  first.account.preferences.update({ units: 'metric' });

  const app = await first.restart();
  const shown = [app.account.profile.getState().user.units];
  app.account.profile.subscribe(({ user }) => shown.push(user.units));
  await eventually(async () => (await app.account.api('getMe', {})).user.units).toBe('metric');
  expect(new Set(shown)).toEqual(new Set(['metric']));
});

test("a phone whose clock is wrong goes by the server's", async () => {
  const town = await startTown();
  const app = await signedInApp(town, { skewMs: 3 * HOUR_MS });
  expect(app.account.clock.nowMs()).toBe(town.clock.now());
});

test('a socket that stops answering is replaced', async () => {
  const app = await signedInApp(await startTown());
  app.wire.isDeaf = true;
  for (const seconds of [25, 9]) app.pass(seconds * SECOND_MS);
  expect(app.account.events.isLive()).toBe(false);

  app.wire.isDeaf = false;
  app.pass(SECOND_MS);
  await app.next('ready');
  expect(app.wire.sockets).toBe(2);
});

test('with its storage full the app goes on, and says so', async () => {
  const app = await signedInApp(await startTown());
  app.phone.storage.set = () => {
    throw new Error('No room');
  };
  app.runtime.settings.setState({ voice: 'off' });
  expect(app.runtime.settings.getState().voice).toBe('off');
  expect(app.runtime.isStorageFull.getState()).toBe(true);
});
