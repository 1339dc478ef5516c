const USUAL_FONT_SIZE = 16;

/** The browser's font size setting, which React Native Web ignores. */
export const browserTextScale: number = Math.max(
  1,
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
);
