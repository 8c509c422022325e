/** The production server: reads the settings, opens the real parts, and serves until stopped. */
import { join } from 'node:path';
import { SECOND_MS } from '@driver-alert/core';
import { createServer } from './createServer';
import { openDatabase } from './db/open';
import { createAssistantProvider } from './features/assistant/providers';
import { runProgram } from './program';
import { openRegion } from './region/openRegion';
import { blame, readProcessSettings } from './settings';
import { createSmtpMailer } from './smtp';

/** How long a stop waits for the requests under way. Docker waits 10 s before it kills. */
const GRACE_MS = 8 * SECOND_MS;

await runProgram(async () => {
  const settings = readProcessSettings(process.env);
  const database = await openDatabase(settings);
  const region = await blame('REGION_DIR', () => openRegion(settings.REGION_DIR));
  const { app } = await createServer({
    settings,
    database,
    region,
    routing: region,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    assistant: createAssistantProvider(settings, Date),
    clock: Date,
    webAppDir: join(import.meta.dirname, 'web'),
  });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await app.ready();
  await blame('HOST or PORT', () => app.listen({ host: settings.HOST, port: settings.PORT }));

  await stopSignal;
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
  await Promise.all([region.close(), database.close()]);
  app.log.info('Stopped.');
});
