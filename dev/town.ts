/** The real server and router, with a mailbox, a movable clock and fixed assistant answers. */
import { createClient } from '@driver-alert/contract';
import { createServer } from '@driver-alert/server/createServer';
import { openSqlite } from '@driver-alert/server/db/sqlite';
import type { ServerParts } from '@driver-alert/server/parts';
import { readSettings } from '@driver-alert/server/settings';
import type { MovableClock } from './clock';
import { emailOf, MODERATOR } from './demo/people';
import { fixedAssistant } from './fixedAssistant';
import { codeIn, createMailbox } from './mailbox';

interface DevTownParts extends Pick<ServerParts, 'webAppDir'> {
  region: ServerParts['region'] & ServerParts['routing'];
  /** Where the caller makes it reachable. */
  url: string;
  databaseFile: string;
  clock: MovableClock;
  /** As the environment would give them. */
  settings?: Record<string, string>;
}

export async function openDevTown({ url, databaseFile, settings, ...parts }: DevTownParts) {
  const mailbox = createMailbox();
  const database = openSqlite(databaseFile);
  const server = await createServer({
    ...parts,
    database,
    mailer: mailbox,
    routing: parts.region,
    assistant: fixedAssistant,
    settings: readSettings({
      PUBLIC_URL: url,
      MODERATOR_EMAILS: emailOf(MODERATOR),
      // All the demo's people come from one address.
      RATE_LIMIT_FACTOR: '1000',
      LOG_LEVEL: 'warn',
      ...settings,
    }),
  });
  await server.app.ready();
  const client = (token?: string) => createClient({ serverUrl: url, token, fetch });

  /** Asks for a sign-in mail, and takes it out of the mailbox again. */
  async function requestCode(name: string) {
    const email = emailOf(name);
    await client()('requestLink', { body: { email } });
    const { mails } = mailbox;
    const [mail] = mails.splice(
      mails.findLastIndex(({ to }) => to === email),
      1,
    );
    return { email, code: codeIn(mail?.text ?? '') };
  }

  return {
    ...server,
    url,
    clock: parts.clock,
    mailbox,
    requestCode,

    /** A user with this display name, who calls the API with no phone. */
    signIn: async (name: string) => {
      const { token, user } = await client()('verifyCode', { body: await requestCode(name) });
      const call = client(token);
      const named = await call('updateMe', { body: { displayName: user.displayName ?? name } });
      return { ...named.user, token, call };
    },

    close: async () => {
      await server.app.close();
      await database.close();
    },
  };
}

export type DevTown = Awaited<ReturnType<typeof openDevTown>>;
