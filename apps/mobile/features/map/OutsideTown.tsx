import { bboxAround } from '@driver-alert/core';
import IconMapOff from '@tabler/icons-react-native/IconMapOff';
import { useHere, useTown } from '../../runtime';
import { MapNote } from './MapNote';

/** From this near its edge, the town's map is still in sight. */
const MARGIN_M = 1000;

export function useIsInTown(): boolean {
  const { bounds } = useTown();
  const { west, south, east, north } = bboxAround(useHere(), MARGIN_M);
  return west < bounds.east && east > bounds.west && south < bounds.north && north > bounds.south;
}

/** Says why the map is blank. */
export function OutsideTownNote() {
  const { name } = useTown();
  if (useIsInTown()) return null;
  return <MapNote text={`You're outside the map of ${name}`} icon={IconMapOff} tone="neutral" />;
}
