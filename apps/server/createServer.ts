import type { FastifyInstance } from 'fastify';
import { Bus } from './bus';
import type { Context } from './context';
import { migrate } from './db/migrate';
import { createWrites } from './db/writes';
import { FEATURES } from './features';
import { createAuthenticator } from './features/accounts/sessions';
import { createApp } from './http/app';
import { routeBinder } from './http/routes';
import { finishWorkBeforeClosing } from './http/workUnderWay';
import { createJobs } from './jobs';
import type { ServerParts } from './parts';

export interface Server {
  /** Not yet listening. Closing it ends the sockets and the timed jobs, and waits for its work. */
  app: FastifyInstance;
  /** What the features' services take. */
  context: Context;
  /** Runs the timed jobs that are due by the clock, without waiting for the next tick. */
  runDueJobs: () => Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { database, clock, settings } = parts;
  const bus = new Bus();
  await migrate(database);
  await database.listen(bus);

  const app = await createApp(parts);
  const writes = createWrites(database, bus, clock);
  const context: Context = { ...parts, ...writes, db: database.db, bus, log: app.log };
  const jobs = createJobs(database.db, clock, app.log);
  const awaited = finishWorkBeforeClosing(app);
  const authenticate = awaited(createAuthenticator(context));
  const route = routeBinder(app, settings, authenticate);
  for (const feature of FEATURES) {
    await feature({ ...context, app, route, authenticate, schedule: jobs.schedule });
  }

  jobs.start();
  app.addHook('onClose', () => jobs.stop());
  return { app, context, runDueJobs: jobs.runDue };
}
