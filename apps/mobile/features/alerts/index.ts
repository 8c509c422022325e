export { AlertBanner } from './AlertBanner';
export { AlertsSwitch } from './AlertsSwitch';
