import type { Tags } from '../../osm/elements';
import { Access, readAccess, type Rule } from './access';
import { fitsCar } from './dimensions';

const GATES = /^((bump_|hampshire_|lift_|sliding_|swing_)?gate|sliding_beam|border_control)$/;
const OPENINGS = /^(arch|cattle_grid|chicane|entrance|height_restrictor|no|sally_port|toll_booth)$/;

/** Whether a car has to stop for the barrier to be opened. */
export const isGate = (tags: Tags): boolean => GATES.test(tags.barrier ?? '');

function impliedAccess(tags: Tags, barrier: string): Access {
  if (isGate(tags)) return tags.locked === 'yes' ? Access.private : Access.open;
  const isPassable = OPENINGS.test(barrier) || (barrier === 'kerb' && tags.kerb !== 'raised');
  return isPassable ? Access.open : Access.closed;
}

/** Who may drive through a node. A barrier of an unknown kind stops a car. */
export function readBarrier(tags: Tags): Rule {
  if (tags.barrier === undefined) return { usual: Access.open, exceptions: [] };
  if (!fitsCar(tags)) return { usual: Access.closed, exceptions: [] };
  return readAccess(tags, 'forward', impliedAccess(tags, tags.barrier));
}
