/** Closes the shores that an extract has cut off, going round the outside of the region. */
import { joinLines } from './joinLines';
import { centreOf, cornersOf, encloses, isRing, type Box, type Line, type Point } from './plane';

/** A narrower opening is a river or a neck of land, and does not run on to the horizon. */
const MIN_OPEN_ANGLE = Math.PI / 4;

/** Takes bearings from the region's centre. */
function createCompass(region: Box, horizon: Box) {
  const [centreX, centreY] = centreOf(region);
  const angleOf = ([x, y]: Point) => Math.atan2(y - centreY, x - centreX);
  const turn = (from: Point, to: Point) =>
    (angleOf(to) - angleOf(from) + 2 * Math.PI) % (2 * Math.PI);

  function toHorizon([x, y]: Point): Point {
    const [dx, dy] = [x - centreX || 1, y - centreY || 1];
    const reach = Math.min(
      (horizon[dx < 0 ? 0 : 2] - centreX) / dx,
      (horizon[dy < 0 ? 1 : 3] - centreY) / dy,
    );
    return [Math.round(centreX + dx * reach), Math.round(centreY + dy * reach)];
  }

  /** From one loose end to the next, clockwise and outside the region. */
  function wayRound(from: Point, to: Point): Line {
    const cornersOnTheWay = (box: Box) =>
      cornersOf(box)
        .filter((corner) => turn(from, corner) < turn(from, to))
        .sort((a, b) => turn(from, a) - turn(from, b));
    return turn(from, to) < MIN_OPEN_ANGLE
      ? [from, ...cornersOnTheWay(region), to]
      : [from, toHorizon(from), ...cornersOnTheWay(horizon), toHorizon(to), to];
  }

  /** The two banks of a river may wander on past the region for different lengths, and entwine. */
  function trimNarrows(shores: Line[]): Line[] {
    const isWithin = (point: Point) => encloses(region, [...point, ...point]);
    const exits = shores.flatMap((shore) => [shore.find(isWithin), shore.findLast(isWithin)]);
    const isNarrow = (exit: Point) =>
      exits.some(
        (other) =>
          other &&
          other !== exit &&
          Math.min(turn(exit, other), turn(other, exit)) < MIN_OPEN_ANGLE,
      );
    return shores.map((shore) => {
      const [first, last] = [shore.findIndex(isWithin), shore.findLastIndex(isWithin)];
      if (first === last) return shore;
      return shore.slice(
        isNarrow(shore[first]!) ? Math.max(0, first - 1) : 0,
        isNarrow(shore[last]!) ? last + 2 : undefined,
      );
    });
  }

  return { angleOf, wayRound, trimNarrows };
}

/**
 * The shores' loose ends part the region's edge into stretches that are wet and dry by turns. So
 * there are two ways to close the shores into rings, and this returns both.
 */
export function closeShores(shores: Line[], region: Box, horizon: Box): [Line[], Line[]] {
  const corners = cornersOf(horizon);
  if (shores.length === 0) return [[[...corners, corners[0]!]], []];
  const { angleOf, wayRound, trimNarrows } = createCompass(region, horizon);
  const trimmed = trimNarrows(shores);
  const stretches = trimmed
    .flatMap((shore) => [shore[0]!, shore.at(-1)!])
    .sort((a, b) => angleOf(a) - angleOf(b))
    .map((end, i, ends) => wayRound(end, ends[(i + 1) % ends.length]!));
  const close = (parity: number) =>
    joinLines([...trimmed, ...stretches.filter((_, i) => i % 2 === parity)]).filter(isRing);
  return [close(0), close(1)];
}
