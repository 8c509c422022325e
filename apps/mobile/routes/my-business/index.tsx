export { MyBusinessScreen as default } from '../../features/businesses';
