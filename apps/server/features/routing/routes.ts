import type { Setup } from '../../context';
import { Refusal } from '../../refusal';
import { createCrashReader } from '../hazards/service';

export function routingRoutes(setup: Setup): void {
  const { route, region, routing, clock } = setup;
  const confirmedCrashes = createCrashReader(setup);
  const reasons = {
    no_route: 'No route leads there.',
    outside_region: `Routes have to start and end in ${region.town.name}.`,
  };

  route('findRoutes', async ({ body: { from, to, ...options } }) => {
    region.setCrashes(await confirmedCrashes());
    const result = await routing.route(from, to, { ...options, departAtMs: clock.now() });
    if ('refusal' in result) throw new Refusal(result.refusal, reasons[result.refusal]);
    return result;
  });
}
