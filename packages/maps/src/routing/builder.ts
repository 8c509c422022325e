import { buildNetwork } from '../graph/buildNetwork';
import { RoadCollector } from '../graph/collector';
import { measureReach } from '../graph/reach';
import { resolveRestrictions } from '../graph/restrictions';
import { buildTurnGraph } from '../graph/turnGraph';
import { findWaysOn } from '../guidance/waysOn';
import type { PartBuilder } from '../region/part';
import { customize } from './cch/customize';
import { contract } from './cch/hierarchy';
import { orderEdges } from './cch/order';
import { costsByAvoided } from './costs';
import { indexSegments } from './snap';
import { saveRoads } from './store';
import { findTimedVertices } from './timetable';

/** Prepares a region's roads for `openRouter`. */
export function createRoadBuilder(dir: string): PartBuilder {
  const collected = new RoadCollector();
  return {
    node: (node) => collected.node(node),
    relation: (relation) => collected.relation(relation),
    way: (way) => collected.way(way),

    finish({ drivingSide }) {
      const { network, provenance } = buildNetwork(collected);
      const { restrictions, skippedCount } = resolveRestrictions(
        network,
        provenance,
        collected.restrictions,
      );
      const graph = buildTurnGraph(network, orderEdges(network), restrictions, drivingSide);
      const hierarchy = contract(graph);
      const usual = { clock: () => false, crashOffsetsM: new Map() };
      saveRoads(dir, {
        network,
        graph,
        reach: measureReach(network, graph),
        hierarchy,
        metrics: costsByAvoided(network, graph, usual).map(({ weightOf }) =>
          customize(graph, hierarchy, weightOf),
        ),
        timedVertices: findTimedVertices(network, graph),
        segmentIndex: indexSegments(network),
        waysOn: findWaysOn(network),
      });

      const lengthM = network.lengthM.reduce((sum, segmentM) => sum + segmentM, 0);
      return {
        'km of road': Math.round(lengthM / 1000),
        'turn restrictions': collected.restrictions.length - skippedCount,
        'turn restrictions skipped': skippedCount,
      };
    },
  };
}
