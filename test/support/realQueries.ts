/** Search queries made from an extract's own tags, with no help from the index or its tables. */
import { movePoint, type LatLng } from '@driver-alert/core';
import type { Extract, Tags } from '@driver-alert/maps';
import fc from 'fast-check';
import { NodeStore } from '../../packages/maps/src/osm/nodeStore';

interface Target extends LatLng {
  name: string;
  number?: string;
}

const MAX_AWAY_M = 5000;
const STREET = /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street)$/;
const SHORT_FORMS = Object.entries({
  ...{ street: 'st', road: 'rd', avenue: 'ave', drive: 'dr', lane: 'ln', court: 'ct' },
  ...{ boulevard: 'blvd', place: 'pl', saint: 'st', north: 'n', south: 's', east: 'e', west: 'w' },
  ...{ avenida: 'av', avinguda: 'av', bulevar: 'bv', camino: 'cno', doctor: 'dr', general: 'gral' },
  ...{ carrer: 'c/', carretera: 'ctra', rua: 'r.', travessa: 'tv', doutor: 'dr', são: 's.' },
});

/** The streets, places and addresses of an extract, and the nodes that two streets share. */
async function targetsIn(extract: Extract) {
  const streets = new Map<string, Target>();
  const places: Target[] = [];
  const addresses: Target[] = [];
  const corners: Target[] = [];
  const streetByNode = new Map<number, string>();
  const nodes = new NodeStore();
  function add(lat: number, lng: number, tags: Tags) {
    const { name, 'addr:street': street, 'addr:housenumber': number } = tags;
    if (Number.isNaN(lat)) return;
    if (name && STREET.test(tags.highway ?? '')) streets.set(name, { lat, lng, name });
    if (name && (tags.amenity ?? tags.shop ?? tags.tourism)) places.push({ lat, lng, name });
    if (street && number)
      addresses.push({ lat, lng, name: street, number: number.split(/[;,]/)[0] });
  }
  const progress = () => undefined;
  await extract({
    progress,
    node(id, lat, lng, tags) {
      nodes.add(id, lat, lng);
      if (tags) add(lat, lng, tags);
    },
  });
  await extract({
    progress,
    way(way) {
      const { lats, lngs } = nodes.locate(way);
      add(lats[0]!, lngs[0]!, way.tags);
      const { name, highway = '' } = way.tags;
      if (!name || !STREET.test(highway)) return;
      way.nodeIds.forEach((id, at) => {
        const other = streetByNode.get(id) ?? name;
        streetByNode.set(id, name);
        if (other === name || Number.isNaN(lats[at])) return;
        corners.push({ lat: lats[at]!, lng: lngs[at]!, name: `${other} & ${name}` });
      });
    },
  });
  return { named: [[...streets.values()], places, addresses], corners };
}

function withTypo(name: string, dice: number): string {
  const spots = [...name.matchAll(/\p{L}/gu)].map(({ index }) => index);
  const at = spots[dice % spots.length] ?? 0;
  const letter = 'abcdefghijklmnopqrstuvwxyz'.charAt((dice >> 8) % 26);
  const [head, here, next, tail] = [
    name.slice(0, at),
    name.charAt(at),
    name.charAt(at + 1),
    name.slice(at + 2),
  ];
  const slips = [letter + next, next, letter + here + next, next + here];
  return spots.length < 4 ? name : head + slips[(dice >> 16) % slips.length] + tail;
}

export const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ß', 'ss');

const CORNER = 'as a corner';

/** Each way to type a name. One that leaves a name as it is does not apply to it. */
const STYLES: Record<string, (name: string, dice: number) => string> = {
  unfinished: (name) => name.slice(0, Math.max(4, Math.ceil(name.length * 0.75))),
  abbreviated: (name) =>
    SHORT_FORMS.reduce(
      (text, [long, short]) => text.replace(new RegExp(`(?<=^| )${long}(?= |$)`), short),
      name.replace(/stra(ß|ss)e\b/, 'str'),
    ),
  'without accents': withoutAccents,
  'with a typo': withTypo,
  [CORNER]: (name) => name.replace(' & ', ' and '),
};

/** Up to `perKind` streets, places and addresses in each style, each asked for from within 5 km. */
export async function realQueries(
  extract: Extract,
  isNumberFirst: boolean,
  perKind: number,
  seed: number,
) {
  const { named, corners } = await targetsIn(extract);
  const die = fc.noBias(fc.nat());
  const rolls = fc.sample(fc.tuple(die, die, die, die), { seed, numRuns: perKind });
  return Object.entries(STYLES).flatMap(([style, type]) =>
    (style === CORNER ? [corners] : named).flatMap((targets) => {
      const fitting = targets.filter(
        ({ name }) => type(name.toLowerCase(), 1 << 16) !== name.toLowerCase(),
      );
      return rolls.slice(0, fitting.length).map(([pick, dice, awayM, bearingDeg]) => {
        const target = fitting.splice(pick % fitting.length, 1)[0]!;
        const parts = [target.number ?? '', type(target.name.toLowerCase(), dice)];
        const query = (isNumberFirst ? parts : parts.reverse()).join(' ').trim();
        return {
          style,
          target,
          query,
          near: movePoint(target, awayM % MAX_AWAY_M, bearingDeg % 360),
        };
      });
    }),
  );
}
