import type { VoiceMode } from '@driver-alert/core';
import type { PermissionName } from '../device';

export type MapLayerName = 'hazards' | 'food' | 'businesses' | 'market';

/** What belongs to this phone. What follows the user from phone to phone is in `User`. */
export interface Settings {
  voice: VoiceMode;
  theme: 'auto' | 'day' | 'night';
  layers: Record<MapLayerName, boolean>;
  /** Whether fixed speed cameras and level crossings alert. */
  roadWarnings: boolean;
  avoidTolls: boolean;
  avoidHighways: boolean;
  driveByAlerts: boolean;
  /** Those that the app has brought up by itself, which it does once. */
  offeredPermissions: PermissionName[];
}

export const DEFAULT_SETTINGS: Settings = {
  voice: 'all',
  theme: 'auto',
  layers: { hazards: true, food: true, businesses: true, market: true },
  avoidTolls: false,
  avoidHighways: false,
  driveByAlerts: true,
  roadWarnings: true,
  offeredPermissions: [],
};
