/** What the editors of an item and of a business share. */
export { DraftScreen, StillSavingScreen } from './DraftScreen';
export { locationField, PlaceField } from './PlaceField';
export { useDraftEditor, useIsStillSaving } from './useDraftEditor';
