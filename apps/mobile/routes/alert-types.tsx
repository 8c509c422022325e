export { AlertTypesScreen as default } from '../features/settings';
