// The picture of something that has no photo. The app, the portal and the PDF all draw the same one.
import { glyphRows } from './glyphs';
import type { TintName } from './glyphs';
import { wordsOf } from './words';

const PLAIN_GLYPH = 'toolbox-outline';
export const KIT_GLYPH = 'package-variant-closed';

export type GlyphName = (typeof glyphRows)[number][0] | typeof PLAIN_GLYPH;

/** Every glyph that `tileLook` may return. */
export const glyphNames: readonly GlyphName[] = [...glyphRows.map(([glyph]) => glyph), PLAIN_GLYPH];

/** A gradient from the top left to the bottom right, and the colour of the glyph on it. */
export interface Gradient {
  from: string;
  to: string;
  ink: string;
}

export interface Tint extends Gradient {
  name: TintName;
  dark: Gradient;
}

type Stops = [from: string, to: string, ink: string];
const gradient = ([from, to, ink]: Stops): Gradient => ({ from, to, ink });
const tint = (name: TintName, light: Stops, dark: Stops): Tint => ({
  name,
  ...gradient(light),
  dark: gradient(dark),
});

export const tints: Record<TintName, Tint> = {
  blue: tint('blue', ['#dbeafe', '#93c5fd', '#1d4ed8'], ['#0f1d3d', '#1e3a8a', '#93c5fd']),
  cyan: tint('cyan', ['#cffafe', '#67e8f9', '#0e7490'], ['#062430', '#155e75', '#67e8f9']),
  green: tint('green', ['#d1fae5', '#6ee7b7', '#047857'], ['#02231b', '#065f46', '#6ee7b7']),
  lime: tint('lime', ['#ecfccb', '#bef264', '#4d7c0f'], ['#152405', '#3f6212', '#bef264']),
  amber: tint('amber', ['#fef3c7', '#fcd34d', '#b45309'], ['#2e1a04', '#854d0e', '#fcd34d']),
  orange: tint('orange', ['#ffedd5', '#fdba74', '#c2410c'], ['#301106', '#8a3412', '#fdba74']),
  rose: tint('rose', ['#ffe4e6', '#fda4af', '#be123c'], ['#330614', '#881337', '#fda4af']),
  violet: tint('violet', ['#ede9fe', '#c4b5fd', '#6d28d9'], ['#1e0f42', '#4c1d95', '#c4b5fd']),
  slate: tint('slate', ['#e6edf7', '#aebfd9', '#334155'], ['#131c2e', '#334766', '#cbd5e1']),
};

export interface TileLook {
  icon: GlyphName;
  tint: Tint;
}

const looks = new Map<string, TileLook>(glyphRows.map(([icon, name]) => [icon, { icon, tint: tints[name] }]));

const toPattern = (phrase: string) => (phrase.endsWith('*') ? phrase.slice(0, -1) : `${phrase}s? `);
const matchers = glyphRows.map(([glyph, , phrases]) => ({
  glyph,
  pattern: new RegExp(` (?:${phrases.split(', ').map(toPattern).join('|')})`),
}));

function lookFor(text: string | null | undefined): TileLook | undefined {
  if (!text) return undefined;
  const words = ` ${wordsOf(text).join(' ')} `;
  const match = matchers.find(({ pattern }) => pattern.test(words));
  return match && looks.get(match.glyph);
}

/** A steady tint for each name, so that a page of unrecognised things is not all one colour. */
function plainLook(name: string): TileLook {
  const choices = Object.values(tints);
  const hash = [...name].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
  return { icon: PLAIN_GLYPH, tint: choices[hash % choices.length] ?? tints.green };
}

/**
 * A chosen `icon` wins if it is one of `glyphNames`; then the name decides, then the category. The
 * tint follows the glyph, so an estimate's line that copies the glyph looks like its tile.
 */
export function tileLook(thing: { name: string; category?: string | null; icon?: string | null }): TileLook {
  if (thing.icon === PLAIN_GLYPH) return plainLook(thing.name);
  return (
    looks.get(thing.icon ?? '') ?? lookFor(thing.name) ?? lookFor(thing.category) ?? plainLook(thing.name)
  );
}
