import { decodePolyline, distanceBetweenM, movePoint } from '@driver-alert/core';
import { openRouter } from '../../src/routing/router';
import { drawMap } from './drawMap';
import type { Sketch } from './sketch';

export const street = { highway: 'residential' };
export const primary = { highway: 'primary' };
export const motorway = { highway: 'motorway' };
export const ramp = { highway: 'motorway_link', oneway: 'yes' };
export const oneWay = { ...street, oneway: 'yes' };

/** The same tags for each of several ways: `each('AB BC', street)`. */
export const each = (ways, tags) => Object.fromEntries(ways.split(' ').map((way) => [way, tags]));

/** `restriction('no_u_turn', 'AB BE ED')`: the from way, the via node or ways, and the to way. */
export function restriction(tags, path) {
  const members = path.split(' ');
  return {
    tags: { type: 'restriction', ...(typeof tags === 'string' ? { restriction: tags } : tags) },
    members: { from: members[0], via: members.slice(1, -1), to: members.at(-1) },
  };
}

/** On a Monday in winter, by the clocks of a sketch's default place. */
export const mondayAt = (time) => ({ departAtMs: Date.parse(`2027-01-11T${time}+01:00`) });

const DEFAULTS = {
  avoidTolls: false,
  avoidHighways: false,
  alternatives: 1,
  isReroute: false,
  ...mondayAt('12:00'),
};

/** A sketch with its router. A trip's end is a node's letter or a position. */
export async function drawRoads(sketch: Sketch) {
  const { dir, at, manifest } = await drawMap(sketch);
  const router = openRouter(dir, manifest.locality);
  const letters = sketch.drawing.match(/[\p{L}\d]/gu);
  const place = (end) => (typeof end === 'string' ? at(end) : end);

  const ask = (from, to, options = {}) =>
    router.route(place(from), place(to), { ...DEFAULTS, ...options });
  const nodesOf = ({ polyline }) =>
    decodePolyline(polyline)
      .map((point) => letters.find((letter) => distanceBetweenM(point, at(letter)) < 0.5) ?? '')
      .join('');
  const best = (from, to, options = {}) => ask(from, to, options).routes[0];

  return {
    dir,
    at,
    manifest,
    router,
    ask,
    best,
    nodesOf,
    /** So many metres east and north of a node. */
    near: (letter, eastM, northM = 0) => movePoint(movePoint(at(letter), eastM, 90), northM, 0),
    /** The nodes that the best route passes, as "ABC", or else the refusal. */
    path(from, to, options = {}) {
      const result = ask(from, to, options);
      return result.refusal ?? nodesOf(result.routes[0]);
    },
    /** The instructions between departure and arrival. */
    prompts: (from, to, options = {}) =>
      best(from, to, options)
        .steps.slice(1, -1)
        .map((step) => step.instruction),
    travelTimeS: (from, to) => router.travelTimeS(place(from), place(to), DEFAULTS),
  };
}
