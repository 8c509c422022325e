export { Gallery } from './Gallery';
export { DraftedPhoto, Photo, Thumbnail } from './Photo';
export { PhotoField, useIsAddingPhotos } from './PhotoField';
export { ViewerScreen, viewPhotos } from './ViewerScreen';
