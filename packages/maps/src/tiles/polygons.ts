/** Makes polygons of the loose ways that bound a multipolygon or the sea. */
import Flatbush from 'flatbush';
import { joinLines } from './joinLines';
import {
  boxOf,
  centreOf,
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

/** A gap up to this share of an outline's size is bridged with a straight line. */
const MAX_GAP_SHARE = 0.3;

export interface Outlines {
  outer: Line[];
  inner: Line[];
}

/** What tells water from land where the extract has cut a shore off. */
export interface Surroundings {
  frame: Box;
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

/**
 * Carries each loose end straight out from the centre to the frame. That parts the frame's edge
 * into stretches that are wet and dry by turns, so there are two ways to close the shores into
 * rings, and this returns both.
 */
function closeAlongFrame(shores: Line[], frame: Box): [Line[], Line[]] {
  const [centreX, centreY] = centreOf(frame);
  const [halfWidth, halfHeight] = [frame[2] - centreX, frame[3] - centreY];
  const cornerAngles = [-3, -1, 1, 3, 5, 7, 9, 11].map((eighths) => (eighths * Math.PI) / 4);
  const onFrame = (angle: number): Point => {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const reach = Math.max(Math.abs(cos), Math.abs(sin));
    return [
      centreX + Math.round((halfWidth * cos) / reach),
      centreY + Math.round((halfHeight * sin) / reach),
    ];
  };
  if (shores.length === 0) return [[], [cornerAngles.slice(0, 5).map(onFrame)]];

  const ends = shores
    .flatMap((shore) => [shore[0]!, shore.at(-1)!])
    .map((point) => ({
      point,
      angle: Math.atan2((point[1] - centreY) * halfWidth, (point[0] - centreX) * halfHeight),
    }))
    .sort((a, b) => a.angle - b.angle);
  const stretches = ends.map((from, i) => {
    const to = ends[i + 1] ?? { point: ends[0]!.point, angle: ends[0]!.angle + 2 * Math.PI };
    const corners = cornerAngles.filter((angle) => angle > from.angle && angle < to.angle);
    return [from.point, ...[from.angle, ...corners, to.angle].map(onFrame), to.point];
  });
  const close = (parity: number) =>
    joinLines([...shores, ...stretches.filter((_, i) => i % 2 === parity)]).filter(isRing);
  return [close(0), close(1)];
}

/** Of the two sides of the cut-off shores, the one with fewer roads is the water. */
function flood(shores: Line[], { outer, inner }: Outlines, { frame, dryPoints }: Surroundings) {
  const [one, other] = closeAlongFrame(shores, unionOf(frame, boxOf([...shores, ...inner]))).map(
    (rings) => {
      const polygons = nest([...outer, ...rings], inner);
      const drowned = dryPoints.filter((point) =>
        polygons.some((polygon) => isInside(point, polygon)),
      );
      return { polygons, drownedCount: drowned.length };
    },
  );
  return (one!.drownedCount <= other!.drownedCount ? one! : other!).polygons;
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
