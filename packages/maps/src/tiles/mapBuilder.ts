import polylabel from 'polylabel';
import { readLevel } from '../graph/tags/level';
import { soleDirectionOf } from '../graph/tags/oneway';
import type { LocatedWay, Tags } from '../osm/elements';
import type { PartBuilder } from '../region/part';
import { groundDrawing, groundKindOf } from './areaTags';
import { buildingDrawing, replacedBy, type BuildingPart } from './buildings';
import { labelDrawing } from './labelTags';
import { lineDrawings } from './lineTags';
import {
  areaOf,
  boxOf,
  centreOf,
  clockwise,
  isInside,
  isRing,
  mapBounds,
  project,
  projectBounds,
  type Line,
  type Point,
  type Polygon,
} from './plane';
import { assemblePolygons, assembleSea, assembleWater, type Outlines } from './polygons';
import { createFeatureWriter } from './store';

const DRY_SAMPLE_SIZE = 64;
/** How near a label comes to the best spot, as a share of its area's side. */
const ANCHOR_PRECISION = 0.05;

/** The stretches of a way between the nodes that were cut off. */
function stretchesOf({ lats, lngs }: LocatedWay): Line[] {
  const stretches: Line[] = [[]];
  for (let i = 0; i < lats.length; i++) {
    if (Number.isNaN(lats[i])) stretches.push([]);
    else stretches[stretches.length - 1]!.push(project(lats[i]!, lngs[i]!));
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** A point inside, even of a crescent or around a courtyard. */
function anchorOf(polygon: Polygon, sideUnits: number): Point {
  const centre = centreOf(boxOf(polygon));
  if (isInside(centre, polygon)) return centre;
  const [x, y] = polylabel(polygon, Math.max(1, sideUnits * ANCHOR_PRECISION));
  return [Math.round(x), Math.round(y)];
}

/** Builds the part of a region that its tiles are cut from. */
export function createMapBuilder(dir: string): PartBuilder {
  const features = createFeatureWriter(dir);
  const multipolygons: (Outlines & { tags: Tags })[] = [];
  /** The lists that each member way is to join when it comes. */
  const outlinesByWayId = new Map<number, Line[][]>();
  const coastlines: Line[] = [];
  const roadPoints: Point[] = [];
  const parts: BuildingPart[] = [];
  const counts = { buildings: 0, 'areas left out as incomplete': 0 };

  function addArea(tags: Tags, polygon: Polygon, isLabelled = true) {
    const area = areaOf(polygon);
    if (area <= 0) return;
    const sideUnits = Math.sqrt(area);
    const building = buildingDrawing(tags);
    const drawing = building ?? groundDrawing(tags, sideUnits);
    const label = isLabelled && labelDrawing(tags, sideUnits);
    if (drawing) features.add(drawing, polygon);
    if (label) features.add(label, [[anchorOf(polygon, sideUnits)]]);
    if (building?.properties.part) parts.push({ anchor: anchorOf(polygon, sideUnits), area });
    else if (building) counts.buildings++;
  }

  return {
    node({ lat, lng, tags }) {
      const label = labelDrawing(tags, 0);
      if (label) features.add(label, [[project(lat, lng)]]);
    },

    relation({ members, tags }) {
      if (tags.type !== 'multipolygon') return;
      if (!groundKindOf(tags) && !buildingDrawing(tags) && !labelDrawing(tags, 1)) return;
      const outlines: Outlines = { outer: [], inner: [] };
      multipolygons.push({ ...outlines, tags });
      for (const { type, id, role } of members) {
        const lists = outlinesByWayId.get(id) ?? [];
        const list = role === 'inner' ? outlines.inner : outlines.outer;
        if (type === 'way' && !lists.includes(list)) outlinesByWayId.set(id, [...lists, list]);
      }
    },

    way(way) {
      const { id, nodeIds, tags } = way;
      const stretches = stretchesOf(way);
      if (stretches.length === 0) return;
      for (const list of outlinesByWayId.get(id) ?? []) list.push(...stretches);
      if (tags.natural === 'coastline') coastlines.push(...stretches);
      if (tags.highway && readLevel(tags) === 'surface') roadPoints.push(stretches[0]![0]!);

      for (const drawing of lineDrawings(tags)) {
        // Arrows point the way that a line runs.
        const isReversed = drawing.properties.oneway && soleDirectionOf(tags) === 'backward';
        for (const line of stretches)
          features.add(drawing, [isReversed ? line.toReversed() : line]);
      }
      if (nodeIds[0] === nodeIds.at(-1)) {
        const outline = stretches.length === 1 ? stretches[0]! : stretches.flat();
        addArea(tags, [clockwise(isRing(outline) ? outline : [...outline, outline[0]!])]);
      }
    },

    finish({ bounds }) {
      const region = projectBounds(bounds);
      const stride = Math.ceil(roadPoints.length / DRY_SAMPLE_SIZE);
      const dryPoints = roadPoints.filter((_, i) => i % stride === 0);

      for (const { tags, ...outlines } of multipolygons) {
        const polygons =
          groundKindOf(tags) === 'water'
            ? assembleWater(outlines, { region, horizon: region, dryPoints })
            : assemblePolygons(outlines);
        if (polygons.length === 0) counts['areas left out as incomplete']++;
        const areas = polygons.map(areaOf);
        const largest = areas.indexOf(Math.max(...areas));
        for (const [i, polygon] of polygons.entries()) addArea(tags, polygon, i === largest);
      }
      const horizon = projectBounds(mapBounds(bounds));
      for (const sea of assembleSea(coastlines, { region, horizon, dryPoints })) {
        addArea({ natural: 'water' }, sea);
      }
      if (parts.length > 0) features.remove('buildings', replacedBy(parts));
      features.save();
      return counts;
    },
  };
}
