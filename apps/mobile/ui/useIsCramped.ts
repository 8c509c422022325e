import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textSize';

const ROOMY_DP = 480;
/** Text over the map has stopped growing well before this. */
const FULL_GROWN_SCALE = 1.5;

/** Whether the screen is short for its text, as in landscape or with large type on a small phone. */
export function useIsCramped(): boolean {
  return useWindowDimensions().height / Math.min(useTextScale(), FULL_GROWN_SCALE) < ROOMY_DP;
}
