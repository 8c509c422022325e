/** Motorway junctions, by road and number or by name. Each carriageway's exit is an entry. */
import type { LatLng } from '@driver-alert/core';
import type { LocatedWay, OsmNode, Tags } from '../../osm/elements';
import type { Entry } from '../schema';
import { contextOf, joinDetail, otherNamesOf, refsOf, spellingsOf, valuesOf } from '../spellings';
import type { Locate } from './towns';

const SAYS_JUNCTION = /^(?:GB|IE)$/;
const BEFORE_A_NUMBER = ['junction ', 'exit ', 'j', 'j '];
const ALSO_SAID = 'junction exit interchange interstate salida sortida saida ausfahrt sortie';

interface Exit {
  /** On the slip road, so that a route to it takes the exit. */
  point: LatLng;
  tags: Tags;
  /** The one that leads up to it comes first. */
  roads: Tags[];
}

function entryOf({ point, tags, roads }: Exit, locate: Locate, countryCode: string | null): Entry {
  const { town, quarter } = locate(point);
  const refs = roads.flatMap(refsOf);
  // "4A-B" leads to both 4A and 4B.
  const numbers = valuesOf(tags.ref?.replace(/^(\d+)([A-Z])-(?=[A-Z])/, '$1$2;$1'));
  const word = SAYS_JUNCTION.test(countryCode ?? '') ? 'Junction' : 'Exit';
  const name = `${refs[0] ?? ''} ${word} ${numbers.join('/') || tags.name}`.trim();
  const numbered = numbers.flatMap((number) => BEFORE_A_NUMBER.map((start) => start + number));
  const roadNames = roads.map((road) => road.name);
  return {
    ...point,
    name,
    detail: joinDetail(tags.ref && tags.name, town),
    category: 'motorway_junction',
    hours: null,
    prominence: 0,
    spellings: spellingsOf([name, ...numbered, ...valuesOf(tags.name), ...otherNamesOf(tags)]),
    context: contextOf([...refs, ...roadNames, ALSO_SAID, tags.name, quarter, town]),
  };
}

export function collectExits() {
  const exits = new Map<number, Exit>();
  return {
    node({ id, lat, lng, tags }: OsmNode) {
      if (tags.highway === 'motorway_junction' && (tags.ref ?? tags.name))
        exits.set(id, { point: { lat, lng }, tags, roads: [] });
    },

    way({ nodeIds, lats, lngs, tags }: LocatedWay) {
      if (tags.highway === undefined) return;
      for (const [at, id] of nodeIds.entries()) {
        const exit = exits.get(id);
        if (!exit) continue;
        const middle = nodeIds.length >> 1;
        if (!tags.highway.endsWith('_link'))
          exit.roads = at > 0 ? [tags, ...exit.roads] : [...exit.roads, tags];
        else if (at === 0 && !Number.isNaN(lats[middle]))
          exit.point = { lat: lats[middle]!, lng: lngs[middle]! };
      }
    },

    finish: (locate: Locate, countryCode: string | null): Entry[] =>
      [...exits.values()].map((exit) => entryOf(exit, locate, countryCode)),
  };
}
