import type { User } from '@driver-alert/contract';
import { HOUR_MS, MINUTE_MS } from '@driver-alert/core';
import type { Context } from '../../context';
import type { Tx } from '../../db/writes';
import { SIGN_IN_PATH } from '../../http/webApp';
import { scaledLimit, SIGN_IN_MAILS_PER_HOUR } from '../../limits';
import type { Mail } from '../../parts';
import { Refusal } from '../../refusal';
import { hashOf, hashOfCode, newCode } from './secrets';
import { startSession } from './sessions';
import { findOrCreateUser, toUser } from './users';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_TRIES = 5;

/** The link carries the code in its fragment, which a scanner that opens it never sends. */
function signInMail({ settings, region }: Context, email: string, code: string): Mail {
  const fragment = new URLSearchParams({ email, code }).toString();
  return {
    to: email,
    subject: 'Sign in to Driver Alert Navigation',
    text: [
      `Your code is ${code}`,
      `Type it into the app, or open this link to sign in to ${region.town.name}:`,
      `${settings.PUBLIC_URL}${SIGN_IN_PATH}#${fragment}`,
      `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n'),
  };
}

/** Never looks at the accounts, so neither the reply nor its timing tells who has one. */
export async function mailCode(context: Context, email: string): Promise<void> {
  const code = newCode();
  const [emailHash, codeHash] = [hashOf(email), hashOfCode(email, code)];

  await context.write(async ({ db, lock, nowMs }) => {
    await lock(`sign-in:${emailHash}`);
    const { count } = await db
      .selectFrom('signInCodes')
      .select(db.fn.countAll<number>().as('count'))
      .where('emailHash', '=', emailHash)
      .where('createdAtMs', '>', nowMs - HOUR_MS)
      .executeTakeFirstOrThrow();
    if (count >= scaledLimit(SIGN_IN_MAILS_PER_HOUR, context.settings)) {
      throw new Refusal('rate_limited', 'This address has had too many codes. Try again later.');
    }
    const row = { codeHash, emailHash, triesLeft: CODE_TRIES, createdAtMs: nowMs };
    await db.insertInto('signInCodes').values(row).execute();
  });

  try {
    await context.mailer.send(signInMail(context, email, code));
  } catch (cause) {
    await context.db.deleteFrom('signInCodes').where('codeHash', '=', codeHash).execute();
    throw new Refusal('unavailable', "The mail couldn't be sent. Try again shortly.", { cause });
  }
}

/**
 * Each of an address's codes stays good, since a second mail may overtake the first. A wrong try
 * counts against all of them, and a right one spends all.
 */
async function tryCode({ db, lock, nowMs }: Tx, email: string, code: string): Promise<boolean> {
  const emailHash = hashOf(email);
  await lock(`sign-in:${emailHash}`);
  const live = db
    .updateTable('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('triesLeft', '>', 0)
    .where('createdAtMs', '>', nowMs - CODE_LIFETIME_MS);
  const tried = await live
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .returning('codeHash')
    .execute();
  const givenHash = hashOfCode(email, code);
  const isRight = tried.some(({ codeHash }) => codeHash === givenHash);
  if (isRight) await live.set({ triesLeft: 0 }).execute();
  return isRight;
}

export async function verifyCode(
  context: Context,
  email: string,
  code: string,
): Promise<{ token: string; user: User }> {
  const signedIn = await context.write(async (tx) => {
    if (!(await tryCode(tx, email, code))) return undefined;
    const user = await findOrCreateUser(tx, email, context.region.town.units);
    return { token: await startSession(tx, user.id), user: toUser(user, context.settings) };
  });
  // Thrown out here, so that the wrong try is not rolled back.
  if (!signedIn) throw new Refusal('wrong_code', 'This code is wrong or has expired.');
  return signedIn;
}

export async function forgetCodes({ db, lock }: Tx, email: string): Promise<void> {
  const emailHash = hashOf(email);
  await lock(`sign-in:${emailHash}`);
  await db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
}

export const sweepCodes = ({ db, nowMs }: Tx) =>
  db
    .deleteFrom('signInCodes')
    .where('createdAtMs', '<=', nowMs - HOUR_MS)
    .execute();
