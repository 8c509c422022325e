import type { ApiReply, ParsedRequest, Place } from '@driver-alert/contract';
import { isOnTheWay, placesToSpeak, type RouteOrigin } from '@driver-alert/core';
import { isOfKind } from '@driver-alert/maps';
import type { Context } from '../../context';
import { findNearestPlaces, searchPlaces } from '../places/service';

type Wish = ParsedRequest<'findStops'>['body'];
type Stop = ApiReply<'findStops'>['places'][number];

/** Each costs two travel times. */
const MAX_DETOURS = 6;

/** Of the places that are all on the way, the nearest comes first. */
const costOf = (detourS: number) => (isOnTheWay(detourS) ? 0 : detourS);

async function rankByDetour(
  { region, clock }: Context,
  places: Place[],
  from: RouteOrigin,
  { to, avoidTolls, avoidHighways }: NonNullable<Wish['trip']>,
): Promise<Stop[]> {
  const legs = places.flatMap(({ lat, lng }) => [
    { from, to: { lat, lng } },
    { from: { lat, lng }, to },
  ]);
  const options = { avoidTolls, avoidHighways, isReroute: true, departAtMs: clock.now() };
  const [directS = null, ...legsS] = await region.travelTimesS([{ from, to }, ...legs], options);
  if (directS === null) return places;
  return places
    .map((place, at) => {
      const viaS = (legsS[2 * at] ?? Infinity) + (legsS[2 * at + 1] ?? Infinity);
      return { ...place, detourS: Math.max(0, Math.round(viaS - directS)) };
    })
    .filter(({ detourS }) => detourS < Infinity)
    .sort((a, b) => costOf(a.detourS) - costOf(b.detourS) || a.distanceM - b.distanceM);
}

/** The nearest places of a kind or, on a trip, those that add least to it. */
export async function findStops(
  context: Context,
  userId: string,
  { category, query, from, trip }: Wish,
): Promise<Stop[]> {
  const named = query ? await searchPlaces(context, userId, query, from) : [];
  const ofKind = named
    .filter((place) => isOfKind(place.category, category))
    .sort((a, b) => a.distanceM - b.distanceM);
  const places =
    ofKind.length > 0
      ? ofKind
      : await findNearestPlaces(context, userId, category, [from, ...(trip?.ahead ?? [])]);
  if (!trip) return placesToSpeak(places);
  return placesToSpeak(await rankByDetour(context, placesToSpeak(places, MAX_DETOURS), from, trip));
}
