/** Things as a passenger would say them. */
import type { RouteStep } from '../route';
import { METRES_PER_FOOT, METRES_PER_MILE, speakDistance, type Units } from '../units';

const QUARTER_MILES = ['a quarter mile', 'half a mile', 'three quarters of a mile'];

const roundTo = (value: number, step: number) => Math.max(step, Math.round(value / step) * step);

/** "200 meters", not "210": the car has covered the difference before the words are out. */
export function speakRoughDistance(distanceM: number, units: Units): string {
  if (units === 'metric') {
    const stepM = distanceM < 50 ? 10 : distanceM < 300 ? 50 : distanceM < 1000 ? 100 : 500;
    return speakDistance(roundTo(distanceM, stepM), units);
  }
  const feet = roundTo(distanceM / METRES_PER_FOOT, 100);
  if (feet <= 1000) return `${feet} feet`;
  const quarters = roundTo((4 * distanceM) / METRES_PER_MILE, 1);
  return (
    QUARTER_MILES[quarters - 1] ?? speakDistance(roundTo(distanceM, METRES_PER_MILE / 2), units)
  );
}

/** Without the number that follows a road's name in brackets, which takes longest to say. */
export const speakInstruction = ({ instruction }: RouteStep): string =>
  instruction.replace(/ \([^)]*\)/g, '');

const LANE_COUNTS = ['lane', 'two lanes', 'three lanes'];

/** Only where a fast road divides: before a turn in town, the lane goes without saying. */
export function speakLanes({ maneuver, lanes = [] }: RouteStep): string | null {
  const marks = lanes.map(({ follow }) => (follow ? 'x' : '-')).join('');
  const [, left, usable = '', right] = /^(-*)(x+)(-*)$/.exec(marks) ?? [];
  const count = LANE_COUNTS[usable.length - 1];
  if (!/^(fork|exit)/.test(maneuver) || !count || usable === marks) return null;
  return `Use the ${left && right ? 'middle' : left ? 'right' : 'left'} ${count}.`;
}
