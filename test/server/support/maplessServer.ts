/** A server on a real database and no region, for tests that start one many times. */
import { createServer } from '@driver-alert/server/createServer';
import { openDatabase } from '@driver-alert/server/db/open';
import { readSettings, readStorageSettings } from '@driver-alert/server/settings';
import { fixedAssistant } from '../../../dev/fixedAssistant';
import { createMailbox } from '../../../dev/mailbox';
import { fixedRegion, fixedRoutes } from './standIns';

export const create = async () =>
  createServer({
    settings: readSettings({ PUBLIC_URL: 'https://alerts.example.org', RATE_LIMIT_FACTOR: '1000' }),
    database: await openDatabase(readStorageSettings(process.env)),
    clock: { now: () => Number(process.env.NOW_MS) },
    mailer: createMailbox(),
    region: fixedRegion,
    routing: fixedRoutes,
    assistant: fixedAssistant,
  });
