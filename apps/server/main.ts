/** The production server: reads the settings, opens the real parts, and serves until stopped. */
import { join, resolve } from 'node:path';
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
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const { app } = await createServer({
    settings,
    database,
    region,
    routing: region,
    mailer,
    assistant: createAssistantProvider(settings, Date),
    clock: Date,
    webAppDir: join(import.meta.dirname, 'web'),
  });
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await app.ready();
  await blame('HOST or PORT', () => app.listen({ host: settings.HOST, port: settings.PORT }));

  const { PUBLIC_URL, DATABASE_URL, DATA_DIR, TRUSTED_PROXIES } = settings;
  const storage = DATABASE_URL === undefined ? resolve(DATA_DIR) : 'PostgreSQL';
  app.log.info(`Serving ${region.manifest.name}, with the users' data in ${storage}.`);
  if (PUBLIC_URL.startsWith('https:') && TRUSTED_PROXIES.length === 0) {
    app.log.warn('TRUSTED_PROXIES is not set, so all users behind a proxy share its rate limits.');
  }
  // Drivers who are signed in need no mail, so a mail server that is down does not stop the start.
  void mailer.diagnose().then((advice) => {
    if (advice) app.log.warn(`SMTP_URL can't be used, so nobody can sign in. ${advice}`);
  });

  await stopSignal;
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
  await Promise.all([region.close(), database.close()]);
  app.log.info('Stopped.');
});
