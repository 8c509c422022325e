/** Makes polygons of the loose ways that bound a multipolygon or the sea. */
import Flatbush from 'flatbush';
import { joinLines } from './joinLines';
import {
  boxOf,
  clockwise,
  encloses,
  isInside,
  isRing,
  signedArea,
  sizeOf,
  unionOf,
  type Box,
  type Line,
  type Point,
  type Polygon,
} from './plane';
import { closeShores } from './shores';

/** A gap up to this share of an outline's size is bridged with a straight line. */
const MAX_GAP_SHARE = 0.3;

export interface Outlines {
  outer: Line[];
  inner: Line[];
}

/** What tells water from land where the extract has cut a shore off. */
export interface Surroundings {
  /** The box of the roads. */
  region: Box;
  /** How far open water is taken to reach. */
  horizon: Box;
  /** A sample of points on roads. */
  dryPoints: Point[];
}

function bridgeGap(line: Line): Line {
  const [first, last] = [line[0]!, line.at(-1)!];
  const gap = Math.hypot(first[0] - last[0], first[1] - last[1]);
  return gap > 0 && gap <= MAX_GAP_SHARE * sizeOf(boxOf([line])) ? [...line, first] : line;
}

/** Gives each hole to the smallest outer ring around it: a pond on an island has its own islets. */
function nest(outers: Line[], holes: Line[]): Polygon[] {
  const polygons = outers.map((ring) => [clockwise(ring)]);
  if (outers.length === 0 || holes.length === 0) return polygons;
  const boxes = outers.map((ring) => boxOf([ring]));
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  for (const hole of holes) {
    const box = boxOf([hole]);
    // A hole may touch its outer ring, so one of its points is not enough to ask.
    const probes = [hole[0]!, hole[hole.length >> 1]!];
    const owner = index
      .search(...box, (i) => encloses(boxes[i]!, box))
      .sort((a, b) => sizeOf(boxes[a]!) - sizeOf(boxes[b]!))
      .find((i) => probes.some((point) => isInside(point, [outers[i]!])));
    if (owner !== undefined) polygons[owner]!.push(clockwise(hole).toReversed());
  }
  return polygons;
}

/** Of the two sides of the cut-off shores, the one that has most of the roads is the land. */
function flood(
  shores: Line[],
  { outer, inner }: Outlines,
  { region, horizon, dryPoints }: Surroundings,
): Polygon[] {
  const [one, other] = closeShores(shores, region, unionOf(horizon, boxOf([...shores, ...inner])));
  const water = nest([...outer, ...one], inner);
  const drowned = dryPoints.filter((point) => water.some((polygon) => isInside(point, polygon)));
  return 2 * drowned.length < dryPoints.length ? water : nest([...outer, ...other], inner);
}

const toOutlines = (ways: Line[]) => joinLines(ways).map(bridgeGap);
const isOpen = (line: Line) => !isRing(line);

/** Leaves out the rings that are too incomplete to draw. */
export const assemblePolygons = ({ outer, inner }: Outlines): Polygon[] =>
  nest(toOutlines(outer).filter(isRing), toOutlines(inner).filter(isRing));

/** A lake or river, of which the extract may hold just the near shore. */
export function assembleWater(ways: Outlines, surroundings: Surroundings): Polygon[] {
  const outlines = toOutlines(ways.outer);
  const rings = { outer: outlines.filter(isRing), inner: toOutlines(ways.inner).filter(isRing) };
  const shores = outlines.filter(isOpen);
  return shores.length > 0 ? flood(shores, rings, surroundings) : nest(rings.outer, rings.inner);
}

/** A coastline has the land on its left, so an island's runs anticlockwise. */
export function assembleSea(coastlines: Line[], surroundings: Surroundings): Polygon[] {
  const coasts = joinLines(coastlines);
  const rings = coasts.filter(isRing);
  const outer = rings.filter((ring) => signedArea(ring) > 0);
  const inner = rings.filter((ring) => signedArea(ring) < 0);
  return flood(coasts.filter(isOpen), { outer, inner }, surroundings);
}
