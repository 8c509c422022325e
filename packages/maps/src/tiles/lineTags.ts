/** Which ways are drawn as lines, and from which zoom. */
import { readLevel } from '../graph/tags/level';
import { isRoundabout, soleDirectionOf } from '../graph/tags/oneway';
import { firstOf } from '../graph/tags/signs';
import type { Tags } from '../osm/elements';
import { ROAD_LEVELS, type Drawing, type RoadKind, type TrackKind } from './schema';
import { tagTable } from './tagTable';

const roadKindOf = tagTable<RoadKind>({
  motorway: { highway: 'motorway motorway_link' },
  trunk: { highway: 'trunk trunk_link' },
  primary: { highway: 'primary primary_link' },
  secondary: { highway: 'secondary secondary_link' },
  tertiary: { highway: 'tertiary tertiary_link' },
  street: { highway: 'residential unclassified living_street road' },
  service: { highway: 'service busway' },
});

const ROAD_ZOOMS: Record<RoadKind, { line: number; name: number; ref?: number }> = {
  motorway: { line: 4, name: 13, ref: 8 },
  trunk: { line: 5, name: 12, ref: 9 },
  primary: { line: 7, name: 12, ref: 10 },
  secondary: { line: 9, name: 12, ref: 12 },
  tertiary: { line: 10, name: 13, ref: 13 },
  street: { line: 12, name: 14 },
  service: { line: 14, name: 14 },
};
const RAMP_ZOOM = 11;

const trackKindOf = tagTable<TrackKind>({
  pier: { man_made: 'pier breakwater groyne' },
  pedestrian: { highway: 'pedestrian' },
  path: { highway: 'track path footway cycleway bridleway steps' },
  rail: { railway: 'rail light_rail narrow_gauge' },
  ferry: { route: 'ferry' },
  runway: { aeroway: 'runway' },
  taxiway: { aeroway: 'taxiway' },
});

const TRACK_ZOOMS: Record<TrackKind, number> = {
  rail: 11,
  ferry: 11,
  runway: 10,
  taxiway: 13,
  pier: 13,
  pedestrian: 13,
  path: 14,
};
const SIDING_ZOOM = 14;

const waterwayKindOf = tagTable({
  river: { waterway: 'river canal' },
  stream: { waterway: 'stream' },
});
const WATERWAY_ZOOMS = { river: 9, stream: 13 };

function roadDrawings(kind: RoadKind, tags: Tags): Drawing[] {
  const zooms = ROAD_ZOOMS[kind];
  const ramp = tags.highway!.endsWith('_link') || undefined;
  const oneway = soleDirectionOf(tags) && true;
  const level = ROAD_LEVELS[readLevel(tags)];
  const drawings: Drawing[] = [
    {
      layer: 'roads',
      minZoom: ramp ? RAMP_ZOOM : zooms.line,
      properties: { kind, level, ramp, oneway },
    },
  ];
  if (ramp || isRoundabout(tags)) return drawings;
  const { name } = tags;
  const ref = firstOf(tags.ref);
  if (name) drawings.push({ layer: 'road_names', minZoom: zooms.name, properties: { kind, name } });
  if (ref && zooms.ref)
    drawings.push({ layer: 'road_refs', minZoom: zooms.ref, properties: { kind, ref } });
  return drawings;
}

export function lineDrawings(tags: Tags): Drawing[] {
  if (tags.area === 'yes') return [];
  const road = roadKindOf(tags);
  if (road) return roadDrawings(road, tags);
  if (readLevel(tags) === 'tunnel' || (tags.indoor ?? 'no') !== 'no') return [];
  // Sidewalks and crossings would fringe every street, and tell a driver nothing.
  if (tags.highway === 'footway' && tags.footway) return [];
  const track = trackKindOf(tags);
  if (track) {
    const minZoom = tags.service ? SIDING_ZOOM : TRACK_ZOOMS[track];
    return [{ layer: 'tracks', minZoom, properties: { kind: track } }];
  }
  const kind = waterwayKindOf(tags);
  return kind ? [{ layer: 'waterways', minZoom: WATERWAY_ZOOMS[kind], properties: { kind } }] : [];
}
