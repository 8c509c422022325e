/**
 * Where streets meet: at a point that both of their lines have, or on one roundabout. A street that
 * passes over another has no point in common with it. Nothing is stored for this but the lines.
 */
import { distanceBetweenM, POLYLINE_PRECISION, type LatLng } from '@driver-alert/core';
import type { Match } from './matches';
import type { StoredEntry } from './schema';
import { sharedDetail } from './spellings';
import type { Store } from './store';

const MAX_ROUNDABOUT_M = 120;
/** It comes before a stop or a shop that is named after the one street and lies on the other. */
const PROMINENCE = 0.3;
const UNITS_PER_DEGREE = 10 ** POLYLINE_PRECISION;

type StreetMatch = Match<StoredEntry>;

/** Exact in a double, and unique within 67° of longitude. */
const keyOf = ({ lat, lng }: LatLng) =>
  Math.round(lat * UNITS_PER_DEGREE) * 2 ** 26 + Math.round(lng * UNITS_PER_DEGREE);

function intersectionOf(first: StreetMatch, second: StreetMatch, point: LatLng): Match {
  const [a, b] = [first.candidate, second.candidate];
  return {
    candidate: {
      ...a,
      ...point,
      id: `${Math.min(a.id, b.id)}&${Math.max(a.id, b.id)}:${keyOf(point)}`,
      name: `${a.name} & ${b.name}`,
      detail: sharedDetail(a.detail, b.detail) || a.detail,
      category: 'intersection',
      prominence: PROMINENCE + (a.prominence + b.prominence) / 2,
    },
    // That the two meet bears out a loose name, as in "18 y Herrera".
    cost: (first.cost + second.cost) / 2,
  };
}

export function createIntersector({ linesOf, roundaboutPoints }: Store) {
  let onRoundabouts: Set<number> | undefined;

  function layOut(match: StreetMatch) {
    const circles = (onRoundabouts ??= new Set(roundaboutPoints().map(keyOf)));
    const points = linesOf(match.candidate.id).flat();
    return { match, points, mouths: points.filter((point) => circles.has(keyOf(point))) };
  }

  /** Each place at which one of the first streets meets one of the second. */
  return (firstMatches: StreetMatch[], secondMatches: StreetMatch[]): Match[] => {
    const seconds = secondMatches.map(layOut);
    const secondsByPoint = new Map<number, Set<StreetMatch>>();
    for (const { match, points } of seconds) {
      for (const key of points.map(keyOf)) {
        secondsByPoint.set(key, (secondsByPoint.get(key) ?? new Set<StreetMatch>()).add(match));
      }
    }
    const secondsAcrossFrom = (mouth: LatLng) =>
      seconds
        .filter(({ mouths }) =>
          mouths.some((it) => distanceBetweenM(it, mouth) <= MAX_ROUNDABOUT_M),
        )
        .map(({ match }) => match);

    return firstMatches.map(layOut).flatMap(({ match: first, points, mouths }) => {
      const meet = (point: LatLng, others: Iterable<StreetMatch> = []) =>
        [...others]
          .filter(({ candidate }) => candidate.name !== first.candidate.name)
          .map((second) => intersectionOf(first, second, point));
      return [
        ...points.flatMap((point) => meet(point, secondsByPoint.get(keyOf(point)))),
        ...mouths.flatMap((mouth) => meet(mouth, secondsAcrossFrom(mouth))),
      ];
    });
  };
}
