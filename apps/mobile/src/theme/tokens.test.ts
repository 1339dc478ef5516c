import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('in %s', (_name, { colors, tones, hero }) => {
  test('every text colour has a contrast of 4.5 on its grounds', () => {
    const inks = [colors.text, colors.muted, colors.brandText, colors.dangerText, colors.warningText];
    const pairs = [
      ...[colors.page, colors.card, colors.fill, colors.brandSoft].flatMap((ground) =>
        inks.map((ink) => [ink, ground]),
      ),
      ...[colors.page, colors.card].map((ground) => [colors.faint, ground]),
      ...[hero.from, hero.to, colors.offline].map((ground) => [colors.white, ground]),
      ...Object.values(tones).map(({ text, fill }) => [text, fill]),
      [colors.placeholder, colors.fill],
      [colors.onBrand, colors.brand],
      [colors.onDanger, colors.danger],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  });
});
