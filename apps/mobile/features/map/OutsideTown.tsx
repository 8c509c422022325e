import { bboxAround } from '@driver-alert/core';
import IconMapOff from '@tabler/icons-react-native/IconMapOff';
import { useHere, useTown } from '../../runtime';
import { Banner } from '../../ui';

/** From this near its edge, the town's map is still in sight. */
const MARGIN_M = 1000;

export function useIsInTown(): boolean {
  const { bounds } = useTown();
  const { west, south, east, north } = bboxAround(useHere(), MARGIN_M);
  return west < bounds.east && east > bounds.west && south < bounds.north && north > bounds.south;
}

/** Says why the map is blank. */
export function OutsideTownBanner() {
  const { name } = useTown();
  if (useIsInTown()) return null;
  return <Banner text={`You're outside the map of ${name}`} icon={IconMapOff} overMap />;
}
