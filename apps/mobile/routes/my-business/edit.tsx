export { BusinessEditorScreen as default } from '../../features/businesses';
