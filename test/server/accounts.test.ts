import { SIGNED_OUT_CLOSE_CODE } from '@driver-alert/contract';
import { DAY_MS, HAZARD_TYPES, HOUR_MS, MINUTE_MS } from '@driver-alert/core';
import { describe, expect, test } from 'vitest';
import { MODERATOR_EMAIL, outcomeOf, race, startTown } from './support/town';

const email = 'ana@example.org';

async function askForCode(options?) {
  const town = await startTown(options);
  const ask = (address = email) => town.client()('requestLink', { body: { email: address } });
  const verify = (code, server = 0) =>
    town.client(undefined, server)('verifyCode', { body: { email, code } });
  await ask();
  return { town, ask, verify, code: town.mailbox.lastCode(email) };
}

describe('a sign-in code', () => {
  test('has eight unambiguous characters, and the link holds it in its fragment', async () => {
    const { town, code } = await askForCode();
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(town.mailbox.mailsTo(email)[0].text).toContain(
      `https://alerts.example.org/sign-in#email=ana%40example.org&code=${code}`,
    );
  });

  test('is taken in any letter case and with stray spaces, and makes an account', async () => {
    const { verify, code } = await askForCode();
    const { user, token } = await verify(` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)}\n`);
    expect(user).toMatchObject({ email, displayName: null, role: 'user', units: 'imperial' });
    expect(user).toMatchObject({ mailUnread: true, alertPrefs: { distanceM: 800 } });
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  test('is stored only as a hash, as are its address and the token', async () => {
    const { town, verify, code } = await askForCode();
    const { token } = await verify(code);
    const rows = await Promise.all(
      ['signInCodes', 'sessions'].map((table) => town.db.selectFrom(table).selectAll().execute()),
    );
    expect(rows.flat()).toHaveLength(2);
    for (const secret of [code, token, email]) expect(JSON.stringify(rows)).not.toContain(secret);
  });

  test('is good once, among 50 uses at once on two servers', async () => {
    const { verify, code } = await askForCode({ servers: 2 });
    expect(await race(50, (index) => verify(code, index))).toEqual({ ok: 1, wrong_code: 49 });
  });

  test.for([
    [4, 'ok'],
    [5, 'wrong_code'],
    [50, 'wrong_code'],
  ])('after %i wrong tries at once gives %s', async ([tries, outcome]) => {
    const { town, verify, code } = await askForCode({ servers: 2 });
    expect(await race(tries, (index) => verify('WRONG', index))).toEqual({ wrong_code: tries });
    const rows = await town.db.selectFrom('signInCodes').select('triesLeft').execute();
    expect(rows).toEqual([{ triesLeft: Math.max(0, 5 - tries) }]);
    expect(await outcomeOf(verify(code))).toBe(outcome);
  });

  test.for([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'wrong_code'],
  ])('after %i ms gives %s', async ([ageMs, outcome]) => {
    const { town, verify, code } = await askForCode();
    await town.pass(ageMs);
    expect(await outcomeOf(verify(code))).toBe(outcome);
  });

  test('stays good when a second is asked for, and using either spends both', async () => {
    const { town, ask, verify, code } = await askForCode();
    await ask();
    expect(await outcomeOf(verify(code))).toBe('ok');
    expect(await outcomeOf(verify(town.mailbox.lastCode(email)))).toBe('wrong_code');
  });

  test("is no good for another's address", async () => {
    const { town, ask, verify } = await askForCode();
    await ask('eve@example.org');
    expect(await outcomeOf(verify(town.mailbox.lastCode('eve@example.org')))).toBe('wrong_code');
  });

  test('is swept once it no longer counts', async () => {
    const { town } = await askForCode();
    await town.pass(HOUR_MS);
    expect(await town.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  });
});

describe('an account', () => {
  test('is the same however its address is typed, and no reply tells that it exists', async () => {
    const { town, ask, verify, code } = await askForCode();
    const { user } = await verify(code);
    expect(await ask(' Ana@Example.ORG ')).toEqual(await ask('nobody@example.org'));
    expect((await verify(town.mailbox.lastCode(email))).user).toEqual(user);
  });

  test('is a moderator where the host lists its address', async () => {
    const town = await startTown();
    const moderator = await town.signIn('Moderator');
    expect(moderator).toMatchObject({ email: MODERATOR_EMAIL, role: 'moderator' });
  });

  test('is alerted to a type that is added by a later release', async () => {
    const town = await startTown();
    const added = HAZARD_TYPES.pop();
    const ana = await town.signIn().finally(() => HAZARD_TYPES.push(added));
    expect((await ana.call('getMe', {})).user.alertPrefs.types).toEqual([
      ...ana.alertPrefs.types,
      added,
    ]);
  });

  test('changes what a request names, and never its role, address or trust', async () => {
    const ana = await (await startTown()).signIn('Ana');
    const changes = { alertPrefs: { types: ['crash'], distanceM: 500 }, mailUnread: false };
    const body = { ...changes, role: 'moderator', trustScore: 99, email: MODERATOR_EMAIL };
    await ana.call('updateMe', { body });
    const { user } = await ana.call('updateMe', { body: {} });
    expect(user).toMatchObject({ ...changes, displayName: 'Ana', role: 'user', trustScore: 0 });
    expect(await ana.call('getMe', {})).toEqual({ user });
  });
});

describe('a session', () => {
  test('ends on every server at sign-out, with its sockets, and leaves the others', async () => {
    const town = await startTown({ servers: 2 });
    const [phone, tablet] = [await town.signIn('Ana'), await town.signIn('Ana')];
    const [socket, otherSocket] = [await phone.listen([], 1), await tablet.listen([], 1)];
    await phone.call('signOut', {});
    expect(await outcomeOf(phone.call('getMe', {}))).toBe('signed_out');
    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    expect(await outcomeOf(phone.via(1)('getMe', {}))).toBe('signed_out');
    expect(await otherSocket.flush()).toMatchObject({ type: 'pong' });
  });

  test('lasts while it is used, and is swept after 180 days without use', async () => {
    const town = await startTown();
    const [regular, absent] = [await town.signIn(), await town.signIn()];
    await town.pass(100 * DAY_MS);
    await regular.call('getMe', {});
    await town.pass(80 * DAY_MS);
    expect(await outcomeOf(regular.call('getMe', {}))).toBe('ok');
    expect(await outcomeOf(absent.call('getMe', {}))).toBe('signed_out');
    const sessions = await town.db.selectFrom('sessions').select('userId').execute();
    expect(sessions).toEqual([{ userId: regular.id }]);
  });
});
