import { sql } from 'kysely';
import type { Setup } from '../../context';
import { databaseDown } from '../../db/database';
import { DONE } from '../../http/routes';
import { serveMetrics } from './metrics';

export function operationRoutes(setup: Setup): void {
  const { app, route, db, bus, region, settings } = setup;

  route('health', async () => {
    if (!bus.isLive) throw databaseDown();
    await sql`select 1`.execute(db);
    return { ...DONE, town: region.town.name };
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  if (settings.METRICS_TOKEN !== undefined) serveMetrics(setup, settings.METRICS_TOKEN);

  bus.on('gap', () => setup.log.warn(`The database is ${bus.isLive ? 'back' : 'out of reach'}.`));
}
