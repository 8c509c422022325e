export { showFlagSheet } from './FlagSheet';
export { ReviewScreen } from './ReviewScreen';
