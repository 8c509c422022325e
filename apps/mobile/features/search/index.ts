export { pickAddress } from './AddressSheet';
export { SearchScreen } from './SearchScreen';
