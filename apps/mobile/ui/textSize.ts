import { useWindowDimensions } from 'react-native';

/** A phone applies the user's text size, and a text's cap on it, by itself. */
export const textSize: (dp: number, maxScale: number) => number = (dp) => dp;

export const useTextScale = (): number => useWindowDimensions().fontScale;
