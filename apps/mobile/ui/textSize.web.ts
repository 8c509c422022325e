/** A browser applies the user's text size to `rem`, and not to pixels. */
export const textSize = (dp: number): string => `${dp / 16}rem`;
