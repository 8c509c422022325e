export { MyItemsScreen as default } from '../features/market';
