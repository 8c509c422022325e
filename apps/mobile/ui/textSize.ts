/** A phone applies the user's text size by itself. */
export const textSize = (dp: number): number => dp;
