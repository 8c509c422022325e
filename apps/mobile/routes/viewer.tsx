export { ViewerScreen as default } from '../features/photos';
