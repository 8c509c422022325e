import { laneArrow, maneuverArrow } from '@driver-alert/mobile/features/navigation/arrows';
import { exitLabel } from '@driver-alert/mobile/features/navigation/exitLabel';
import { expect, test } from 'vitest';

/** Clockwise from up, as it ends up on the screen. */
const pointsDeg = ({ tip: [, , deg], isMirrored }) => (isMirrored ? -deg : deg);

test.each(['', 'slight_', 'sharp_', 'fork_', 'ramp_', 'exit_'])(
  'a %sleft or right arrow points that way wherever traffic keeps',
  (kind) => {
    for (const side of ['left', 'right']) {
      expect(pointsDeg(maneuverArrow({ maneuver: `${kind}left` }, side))).toBeLessThan(0);
      expect(pointsDeg(maneuverArrow({ maneuver: `${kind}right` }, side))).toBeGreaterThan(0);
    }
  },
);

test.each([
  ['right', -180],
  ['left', 180],
])('where traffic keeps %s, a U-turn crosses the other way', (side, deg) => {
  expect(pointsDeg(maneuverArrow({ maneuver: 'uturn' }, side))).toBe(deg);
  expect(pointsDeg(laneArrow('uturn', side))).toBe(deg);
});

test.each([
  ['right', 1, 90, 90, false],
  ['right', 3, -90, -90, true],
  ['right', 4, 178, -130, true],
  ['left', 1, -90, -90, false],
  ['left', 3, 90, 90, true],
  ['left', 4, -178, 130, true],
])(
  'keeping %s, exit %i of a roundabout at %i° is drawn at %i°',
  (side, exit, turnDeg, deg, isLong) => {
    const arrow = maneuverArrow({ maneuver: 'roundabout', roundabout: { exit, turnDeg } }, side);
    const [, largeArcFlag] = /A\S+ \S+ 0 ([01])/.exec(arrow.shaft);
    expect([pointsDeg(arrow), largeArcFlag === '1']).toEqual([deg, isLong]);
  },
);

test("a roundabout's exit is counted, and a highway's is named as on its sign", () => {
  const steps = [{ roundabout: { exit: 3 } }, { roundabout: { exit: 4 } }, { exitNumber: '3' }, {}];
  expect(steps.map(exitLabel)).toEqual(['3rd exit', '4th exit', 'Exit 3', undefined]);
});
