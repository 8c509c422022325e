export { AlertTypesScreen } from './AlertSettings';
export { SettingsScreen } from './SettingsScreen';
