export { BusinessMarkers } from './BusinessMarkers';
export { BusinessEditorScreen } from './editor/BusinessEditorScreen';
export { MyBusinessScreen } from './MyBusinessScreen';
export { SharingBanner } from './SharingBanner';
