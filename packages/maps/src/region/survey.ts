/** Works out where in the world an extract lies, and what to call it. */
import { bboxContains, bboxOf, type LatLng } from '@driver-alert/core';
import timeZoneAt from '@photostructure/tz-lookup';
import { driveSide, iso1A2Code, roadSpeedUnit } from '@rapideditor/country-coder';
import currencyByCountry from 'country-to-currency';
import type { LocatedWay, OsmNode } from '../osm/elements';
import { RegionError } from '../osm/errors';
import type { Manifest } from './manifest';

const NAMESAKE_KINDS = ['country', 'city', 'town'];
const CURRENCIES: Record<string, string | undefined> = currencyByCountry;
const CURRENCY_AT_SEA = 'USD';
const CENTRE_CELL_DEG = 0.01;

/** The middle one of the points in the square that has most: a town centre, never a bay. */
function busiestOf(points: readonly LatLng[]): LatLng {
  const cells = new Map<number, LatLng[]>();
  let busiest: LatLng[] = [];
  for (const point of points) {
    const key =
      Math.floor(point.lat / CENTRE_CELL_DEG) * 1e5 + Math.floor(point.lng / CENTRE_CELL_DEG);
    const cell = cells.get(key) ?? [];
    cells.set(key, cell);
    if (cell.push(point) > busiest.length) busiest = cell;
  }
  return busiest.sort((a, b) => a.lat - b.lat)[busiest.length >> 1]!;
}

const byProminence = ({ tags: a }: OsmNode, { tags: b }: OsmNode) =>
  NAMESAKE_KINDS.indexOf(a.place!) - NAMESAKE_KINDS.indexOf(b.place!) ||
  (Number(b.population) || 0) - (Number(a.population) || 0);

/** Goes by the roads: an extract's ferry lines and borders may reach across a continent. */
export function createSurvey(label: string) {
  const settlements: OsmNode[] = [];
  const roadStarts: LatLng[] = [];
  const bounds = bboxOf([]);

  return {
    node(node: OsmNode): void {
      if (node.tags.name && NAMESAKE_KINDS.includes(node.tags.place ?? '')) settlements.push(node);
    },

    way({ tags, lats, lngs }: LocatedWay): void {
      if (!tags.highway) return;
      let start: LatLng | undefined;
      for (let i = 0; i < lats.length; i++) {
        const lat = lats[i]!;
        const lng = lngs[i]!;
        if (Number.isNaN(lat)) continue;
        start ??= { lat, lng };
        bounds.west = Math.min(bounds.west, lng);
        bounds.south = Math.min(bounds.south, lat);
        bounds.east = Math.max(bounds.east, lng);
        bounds.north = Math.max(bounds.north, lat);
      }
      if (start) roadStarts.push(start);
      // The box would run the long way round the globe, and so would a road across that line.
      if (bounds.east - bounds.west > 180) {
        throw new RegionError(
          `${label} has roads on both sides of the 180th meridian, which a region can't cross. ` +
            'Cut one side out of it with "osmium extract".',
        );
      }
    },

    finish(): Pick<Manifest, 'locality' | 'currency'> & { name: string | undefined } {
      if (roadStarts.length === 0) throw new RegionError(`${label} holds no roads.`);
      const centre = busiestOf(roadStarts);
      const at: [number, number] = [centre.lng, centre.lat];
      const countryCode = iso1A2Code(at, { level: 'territory' });
      const [namesake] = settlements
        .filter((node) => bboxContains(bounds, node))
        .sort(byProminence);
      return {
        name: namesake?.tags.name,
        currency:
          CURRENCIES[countryCode ?? ''] ?? CURRENCIES[iso1A2Code(at) ?? ''] ?? CURRENCY_AT_SEA,
        locality: {
          bounds,
          centre,
          countryCode,
          timeZone: timeZoneAt(centre.lat, centre.lng),
          drivingSide: driveSide(at) === 'left' ? 'left' : 'right',
          units: roadSpeedUnit(at) === 'mph' ? 'imperial' : 'metric',
        },
      };
    },
  };
}
