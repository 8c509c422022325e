export { AlertBanner } from './AlertBanner';
export { AlertsSwitch } from './AlertsSwitch';
export { ForegroundOnlyNotice } from './ForegroundOnlyNotice';
