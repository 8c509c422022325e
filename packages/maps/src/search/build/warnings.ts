/** The fixed speed cameras and level crossings that a car can meet. */
import { bboxCentre, bboxOf, distanceBetweenM, METRES_PER_DEGREE } from '@driver-alert/core';
import type { RoadWarning } from '@driver-alert/core';
import { readRoad } from '../../graph/road';
import type { LocatedWay, OsmNode } from '../../osm/elements';

/** A crossing has a node for each track and carriageway, and a camera often one for each lane. */
const SAME_SITE_M = 40;

const DEAD_RAILWAYS = new Set(['abandoned', 'disused', 'razed', 'dismantled', 'proposed']);

interface Candidate extends RoadWarning {
  isOnRoad: boolean;
  /** Undefined where the extract has no track through it. */
  hasLiveTrack?: boolean;
}

function mergeSites(warnings: RoadWarning[]): RoadWarning[] {
  const sites: RoadWarning[][] = [];
  let open: RoadWarning[][] = [];
  for (const warning of warnings.toSorted((a, b) => a.lat - b.lat || a.lng - b.lng)) {
    open = open.filter(
      (site) => (warning.lat - site.at(-1)!.lat) * METRES_PER_DEGREE < SAME_SITE_M,
    );
    const isNear = (other: RoadWarning) =>
      other.type === warning.type && distanceBetweenM(other, warning) <= SAME_SITE_M;
    let site = open.find((members) => members.some(isNear));
    if (!site) {
      sites.push((site = []));
      open.push(site);
    }
    site.push(warning);
  }
  return sites.map((site) => ({
    id: site[0]!.id,
    type: site[0]!.type,
    ...bboxCentre(bboxOf(site)),
  }));
}

export function collectWarnings() {
  const candidates = new Map<number, Candidate>();
  return {
    node({ id, lat, lng, tags }: OsmNode) {
      const isCamera = tags.highway === 'speed_camera';
      if (!isCamera && tags.railway !== 'level_crossing') return;
      const type = isCamera ? 'speed_camera' : 'level_crossing';
      // A camera is mapped on its road or on its pole beside it.
      candidates.set(id, { id: `${type}:${id}`, type, lat, lng, isOnRoad: isCamera });
    },

    way({ nodeIds, tags }: LocatedWay) {
      if (tags.highway === undefined && tags.railway === undefined) return;
      for (const nodeId of nodeIds) {
        const candidate = candidates.get(nodeId);
        if (candidate?.type !== 'level_crossing') continue;
        candidate.isOnRoad ||= readRoad(tags, 0) !== null;
        if (tags.railway) candidate.hasLiveTrack ||= !DEAD_RAILWAYS.has(tags.railway);
      }
    },

    finish: (): RoadWarning[] =>
      mergeSites([...candidates.values()].filter((it) => it.isOnRoad && it.hasLiveTrack !== false)),
  };
}
