import { HAZARD_TYPES } from '@driver-alert/core';
import type { Setup } from '../../context';

export function townRoutes({ route, region, settings }: Setup): void {
  const hazardTypes = HAZARD_TYPES.filter((type) => !settings.DISABLED_HAZARD_TYPES.includes(type));

  route('getTown', () => ({ town: { ...region.town, hazardTypes } }));
}
