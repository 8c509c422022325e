/** A route's line, measured and indexed once, so that the cost of a fix is not its length. */
import {
  decodePolyline,
  distanceBetweenM,
  METRES_PER_DEGREE,
  metresPerDegreeLng,
  type LatLng,
} from '../geo';
import { indexBoxes, type BoxIndex } from './boxIndex';

interface Segment {
  from: LatLng;
  to: LatLng;
  startM: number;
  lengthM: number;
  /** `to` as seen from `from`, on the plane that touches the earth there. */
  eastM: number;
  northM: number;
  metresPerLng: number;
  index: number;
}

export interface Path {
  lengthM: number;
  /** How far along the line each point of the polyline lies. */
  pointsAlongM: readonly number[];
  segments: readonly Segment[];
  segmentsNear: BoxIndex<Segment>;
}

/** A place at which the line comes closest to some point. A line may pass it several times. */
export interface Pass {
  alongM: number;
  offsetM: number;
  headingDeg: number;
}

export function measurePath(polyline: string): Path {
  const points = decodePolyline(polyline);
  const segments: Segment[] = [];
  let lengthM = 0;
  const extend = (from: LatLng, to: LatLng) => {
    const metresPerLng = metresPerDegreeLng(from.lat);
    const segment = {
      from,
      to,
      startM: lengthM,
      lengthM: distanceBetweenM(from, to),
      eastM: (to.lng - from.lng) * metresPerLng,
      northM: (to.lat - from.lat) * METRES_PER_DEGREE,
      metresPerLng,
      index: segments.length,
    };
    segments.push(segment);
    lengthM += segment.lengthM;
  };
  const pointsAlongM = points.map((to, index) => {
    const from = points[index - 1] ?? to;
    if (from.lat !== to.lat || from.lng !== to.lng) extend(from, to);
    return lengthM;
  });
  // A route to where the car already stands is a single point.
  if (segments.length === 0) extend(points[0]!, points[0]!);
  const segmentsNear = indexBoxes(segments, ({ from, to }) => [from, to]);
  return { lengthM, pointsAlongM, segments, segmentsNear };
}

const clampShare = (share: number) => Math.min(1, Math.max(0, share));

const headingOf = ({ eastM, northM }: Segment) =>
  ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;

/** `share` is where the point's foot falls: under 0 before the segment, over 1 beyond it. */
function project(segment: Segment, point: LatLng) {
  const { eastM, northM } = segment;
  const x = (point.lng - segment.from.lng) * segment.metresPerLng;
  const y = (point.lat - segment.from.lat) * METRES_PER_DEGREE;
  const share = (x * eastM + y * northM) / (eastM ** 2 + northM ** 2 || 1);
  const foot = clampShare(share);
  return { share, offsetM: Math.sqrt((x - foot * eastM) ** 2 + (y - foot * northM) ** 2) };
}

/** Every local minimum of the line's distance from the point that is within reach, in order. */
export function passesNear(path: Path, point: LatLng, radiusM: number): Pass[] {
  const passes: Pass[] = [];
  for (const segment of path.segmentsNear(point, radiusM)) {
    const { share, offsetM } = project(segment, point);
    if (offsetM > radiusM) continue;
    // A corner belongs to the segment after it, and counts only if the line was closing in on it.
    if (share >= 1 && segment.index < path.segments.length - 1) continue;
    const before = path.segments[segment.index - 1];
    if (share <= 0 && before && project(before, point).share < 1) continue;
    const alongM = segment.startM + clampShare(share) * segment.lengthM;
    passes.push({ alongM, offsetM, headingDeg: headingOf(segment) });
  }
  return passes.sort((a, b) => a.alongM - b.alongM);
}

/** The index of the last entry that starts at or before a distance along the line, or else -1. */
export function lastStartedBy(entries: readonly { startM: number }[], alongM: number): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (entries[middle]!.startM <= alongM) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function pointAlong(path: Path, alongM: number): LatLng & { headingDeg: number } {
  const segment = path.segments[Math.max(0, lastStartedBy(path.segments, alongM))]!;
  const { from, to } = segment;
  const share = clampShare((alongM - segment.startM) / (segment.lengthM || 1));
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    headingDeg: headingOf(segment),
  };
}
