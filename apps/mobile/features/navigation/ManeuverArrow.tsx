import type { Lane, RouteStep } from '@driver-alert/core';
import IconFerry from '@tabler/icons-react-native/IconFerry';
import IconMapPinFilled from '@tabler/icons-react-native/IconMapPinFilled';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTown } from '../../runtime';
import { Icon, useColors } from '../../ui';
import { laneArrow, maneuverArrow, type Arrow } from './arrows';

const GRID = '0 0 48 48';
const FADED = 0.35;

function ArrowShape({ shaft, tip: [x, y, deg], ghost, weight = 1, isMirrored }: Arrow) {
  const ink = useColors().onInverse;
  return (
    <G
      transform={isMirrored ? 'translate(48 0) scale(-1 1)' : undefined}
      fill="none"
      stroke={ink}
      strokeWidth={6 * weight}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {ghost !== undefined && <Path d={ghost} opacity={FADED} />}
      <Path d={shaft} />
      <Path
        d="M-8.5 0h17L0-10z"
        fill={ink}
        strokeWidth={2.5}
        transform={`translate(${x} ${y}) rotate(${deg}) scale(${weight})`}
      />
    </G>
  );
}

export function ManeuverArrow({ step, size }: { step: RouteStep; size: number }) {
  const arrow = maneuverArrow(step, useTown().drivingSide);
  if (!arrow) {
    const icon = step.maneuver === 'ferry' ? IconFerry : IconMapPinFilled;
    return <Icon icon={icon} size={size} color="onInverse" />;
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={GRID}>
        <ArrowShape {...arrow} />
      </Svg>
    </View>
  );
}

/** The lane's road marking, with the arrow to follow picked out. It shrinks on a wide road. */
export function LaneArrows({ directions, follow }: Lane) {
  const { drivingSide } = useTown();
  const marked = directions.length > 0 ? directions : (['straight'] as const);
  return (
    <Svg width="100%" height={40} viewBox={GRID}>
      <G opacity={FADED}>
        {marked.map((direction) => (
          <ArrowShape key={direction} {...laneArrow(direction, drivingSide)} />
        ))}
      </G>
      {follow && <ArrowShape {...laneArrow(follow, drivingSide)} />}
    </Svg>
  );
}
