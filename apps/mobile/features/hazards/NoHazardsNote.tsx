import { bboxAround, bboxContains } from '@driver-alert/core';
import IconShieldCheck from '@tabler/icons-react-native/IconShieldCheck';
import { useStore } from 'zustand';
import { useAccount, useHere, useIsOnline, useSetting } from '../../runtime';
import { MapNote, useIsInTown } from '../map';

const NEARBY_M = 2000;

/** Said only while it is known to be true: never on old or missing data. */
export function NoHazardsNote() {
  const { drive, nearby, whereabouts } = useAccount();
  const hasFix = useStore(drive.car, (car) => car !== null);
  const hasPlace = useStore(whereabouts, ({ postalCode }) => postalCode !== null) || hasFix;
  const [layers] = useSetting('layers');
  const isOnline = useIsOnline();
  const isInTown = useIsInTown();
  const around = bboxAround(useHere(), NEARBY_M);
  const isClear = useStore(
    nearby.hazards,
    ({ things, isLoaded, isStale }) =>
      isLoaded && !isStale && !things.some((hazard) => bboxContains(around, hazard)),
  );
  if (!isClear || !hasPlace || !isOnline || !isInTown || !layers.hazards) return null;
  return <MapNote text="No hazards reported nearby" icon={IconShieldCheck} tone="success" />;
}
