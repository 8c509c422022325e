export { LocationBanner, useAskForLocation } from './LocationBanner';
export { PermissionsSection } from './PermissionsSection';
export { usePermission } from './usePermission';
