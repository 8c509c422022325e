import { WORLD_UNITS, type Line, type Point } from './plane';

/** Exact in a double, and unique within 45° of longitude. */
const keyOf = (point: Point) => (point[0] % (WORLD_UNITS / 8)) * WORLD_UNITS + point[1];

/** Joins lines that meet end to end. With `keepDirection`, none is turned round for it. */
export function joinLines(lines: Line[], keepDirection = false): Line[] {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const byEnd = new Map<number, Line[]>();
  for (const line of lines) {
    for (const key of [keyOf(line[0]!), keyOf(line.at(-1)!)]) {
      if (!byEnd.get(key)?.push(line)) byEnd.set(key, [line]);
    }
  }

  function extend(chain: Line, isBackwards: boolean): Line {
    for (let key; (key = keyOf(chain.at(-1)!)) !== keyOf(chain[0]!);) {
      const tip = key;
      const startsHere = (line: Line) => keyOf(line[0]!) === tip;
      const next = byEnd
        .get(tip)!
        .find((line) => unused.has(line) && (!keepDirection || startsHere(line) !== isBackwards));
      if (!next) break;
      unused.delete(next);
      const points = startsHere(next) ? next : next.toReversed();
      for (let i = 1; i < points.length; i++) chain.push(points[i]!);
    }
    return chain;
  }

  const chains: Line[] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend(line.toReversed(), true).reverse(), false));
  }
  return chains;
}
