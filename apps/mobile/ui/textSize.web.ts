const USUAL_REM_PX = 16;

/** A browser applies the user's text size to `rem`, and not to pixels. */
export const textSize = (dp: number, maxScale: number): string =>
  `min(${dp / USUAL_REM_PX}rem, ${dp * maxScale}px)`;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM_PX;

export const useTextScale = (): number => scale;
