// Text follows the phone's text size, or the browser's font size.
import { useWindowDimensions } from 'react-native';
import { browserTextScale } from './browser-text-scale';

const LARGEST_SCALE = 2;
/** Body text doubles. Titles and totals are large already, and gain as many points. */
const LARGEST_GAIN = 14;
/** From here on, two columns of words no longer fit a phone. */
const LARGE_FROM = 1.35;

export const largestScaleOf = (fontSize: number): number =>
  Math.min(LARGEST_SCALE, 1 + LARGEST_GAIN / fontSize);

/** How much larger than usual body text is, for layouts that must make room. */
export function useTextScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale * browserTextScale), LARGEST_SCALE);
}

export const useIsTextLarge = (): boolean => useTextScale() >= LARGE_FROM;

/** What to add to a text style so that it has the browser's font size. */
export function atBrowserSize(
  { fontSize, lineHeight }: { fontSize: number; lineHeight?: number },
  limit = largestScaleOf(fontSize),
) {
  if (browserTextScale === 1) return undefined;
  const scale = Math.min(browserTextScale, limit);
  return { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
