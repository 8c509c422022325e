export { ForegroundOnlyNotice } from './ForegroundOnlyNotice';
export { LocationBanner } from './LocationBanner';
export { PermissionsSection } from './PermissionsSection';
export { useAskForLocation, useAskForTrip } from './useAskForLocation';
export { usePermission } from './usePermission';
