/** What the editors of an item and of a business share. */
export { DraftScreen, StillSavingScreen } from './DraftScreen';
export { locationField, PlaceField } from './PlaceField';
export { UnsavedNote } from './UnsavedNote';
export { useDraftEditor, useIsStillSaving } from './useDraftEditor';
