export { PlaceResults } from './PlaceResults';
export { SearchScreen } from './SearchScreen';
