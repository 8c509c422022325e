import { useWindowDimensions } from 'react-native';

const ROOMY_DP = 480;

/** Whether the screen is short for its text, as in landscape or with large type on a small phone. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_DP;
}
