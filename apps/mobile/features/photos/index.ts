export { Photo, Thumbnail } from './Photo';
export { PhotoField } from './PhotoField';
export { UploadProgress } from './UploadProgress';
export { usePhotoUpload } from './usePhotoUpload';
