export type MapLayerName = 'hazards' | 'food' | 'businesses' | 'market';

/** What belongs to this phone. What follows the user from phone to phone is in `User`. */
export interface Settings {
  voice: 'all' | 'alerts' | 'off';
  theme: 'auto' | 'day' | 'night';
  layers: Record<MapLayerName, boolean>;
  /** Whether fixed speed cameras and level crossings alert. */
  roadWarnings: boolean;
  avoidTolls: boolean;
  avoidHighways: boolean;
  driveByAlerts: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  voice: 'all',
  theme: 'auto',
  layers: { hazards: true, food: true, businesses: true, market: true },
  roadWarnings: true,
  avoidTolls: false,
  avoidHighways: false,
  driveByAlerts: true,
};
