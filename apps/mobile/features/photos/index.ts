export { DraftScreen, StillSavingScreen } from './DraftScreen';
export { Photo, Thumbnail } from './Photo';
export { PhotoField } from './PhotoField';
export { useDraftSave, useIsStillSaving } from './useDraftSave';
