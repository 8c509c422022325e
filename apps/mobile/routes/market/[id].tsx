export { ItemScreen as default } from '../../features/market';
