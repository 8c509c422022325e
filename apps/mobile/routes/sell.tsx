export { ItemEditorScreen as default } from '../features/market';
