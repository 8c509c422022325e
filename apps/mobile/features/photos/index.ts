export { DraftScreen } from './DraftScreen';
export { Photo, Thumbnail } from './Photo';
export { PhotoField } from './PhotoField';
export { usePhotoUpload } from './usePhotoUpload';
