import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textSize';

const ROOMY_DP = 480;

/** Whether the screen is short for its text, as in landscape or with large type on a small phone. */
export function useIsCramped(): boolean {
  return useWindowDimensions().height / useTextScale() < ROOMY_DP;
}
