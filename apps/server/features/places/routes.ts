import type { Setup } from '../../context';
import { searchPlaces } from './service';

export function placeRoutes(setup: Setup): void {
  const { route, region, clock, settings } = setup;

  route('searchPlaces', async ({ user, query: { q, ...near } }) => ({
    places: await searchPlaces(setup, user.id, q, near),
  }));
  route('describePoint', async ({ query }) => ({
    place: await region.places.at(query, clock.now()),
  }));
  route('listPostalCodes', async () => ({ postalCodes: await region.places.postalCodes() }));
  route('listRoadWarnings', async ({ query }) => {
    const all = await region.places.warningsIn(query.bbox);
    return { warnings: all.filter(({ type }) => !settings.DISABLED_HAZARD_TYPES.includes(type)) };
  });
}
