/** The map's places and the listed businesses, as one. */
import type { Business, Place } from '@driver-alert/contract';
import { businessStatus, isOpenAt, type LatLng, type NearbyCategory } from '@driver-alert/core';
import { listedCategoriesOf, listedFilterOf, type ListedPlace } from '@driver-alert/maps';
import type { Context } from '../../context';
import { findBusinessesNear } from '../businesses/service';

/** Several times what a reply holds, since the ranking drops those that only share a fragment. */
const MAX_LISTED_CANDIDATES = 40;

function openNowOf(business: Business, nowMs: number): boolean | null {
  if (businessStatus(business, nowMs) === 'serving') return true;
  return business.hours.length === 0 ? null : isOpenAt(business, nowMs);
}

async function findListed(
  context: Context,
  userId: string,
  near: LatLng,
  filter: ReturnType<typeof listedFilterOf>,
): Promise<ListedPlace[]> {
  const businesses = await findBusinessesNear(context, {
    ...filter,
    userId,
    near,
    limit: MAX_LISTED_CANDIDATES,
  });
  return businesses.map((business) => {
    const { id, name, category, lat, lng } = business;
    // A truck is wherever it stands now.
    const address = business.isMobile ? '' : business.address;
    return {
      id,
      name,
      category,
      address,
      lat,
      lng,
      openNow: openNowOf(business, context.clock.now()),
    };
  });
}

export async function searchPlaces(
  context: Context,
  userId: string,
  query: string,
  near: LatLng,
): Promise<Place[]> {
  const listed = await findListed(context, userId, near, listedFilterOf(query));
  return context.region.places.search(query, near, context.clock.now(), listed);
}

/** `way` is the car's position, and then any points on its route ahead. */
export async function findNearestPlaces(
  context: Context,
  userId: string,
  category: NearbyCategory,
  way: [LatLng, ...LatLng[]],
): Promise<Place[]> {
  const listed = await findListed(context, userId, way[0], {
    fragments: [],
    categories: listedCategoriesOf(category),
  });
  return context.region.places.nearest(category, way, context.clock.now(), listed);
}
