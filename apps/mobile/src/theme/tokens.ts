// Every colour, size and shadow of the app. LOOK.md says where each is used.
import type { TextStyle } from 'react-native';

const lightColors = {
  page: '#f8fafc',
  card: '#ffffff',
  /** Fields, tracks and inset panels. */
  fill: '#f1f5f9',
  border: '#e2e8f0',
  /** Handles and dashed outlines. */
  strongBorder: '#94a3b8',
  text: '#0f172a',
  muted: '#475569',
  /** Readable on the page and on cards, not on `fill`. */
  faint: '#64748b',
  placeholder: '#5d6c83',
  brand: '#047857',
  onBrand: '#ffffff',
  brandText: '#047857',
  /** Rings, bars and marks that carry no text. */
  accent: '#10b981',
  /** The ground of a chosen row or card. */
  brandSoft: '#ecfdf5',
  danger: '#dc2626',
  onDanger: '#ffffff',
  dangerText: '#b91c1c',
  warningText: '#b45309',
  offline: '#b91c1c',
  /** Text on the hero, the offline strip, a `tag` or a photo. */
  white: '#ffffff',
  whiteWash: 'rgba(255, 255, 255, 0.08)',
  black: '#000000',
  /** A label laid over a picture. */
  tag: 'rgba(15, 23, 42, 0.82)',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  page: '#000000',
  card: '#0c0c0c',
  fill: '#18181b',
  border: '#27272a',
  strongBorder: '#52525b',
  text: '#ffffff',
  muted: '#a1a1aa',
  faint: '#a1a1aa',
  placeholder: '#8e8e98',
  brand: '#10b981',
  onBrand: '#0f172a',
  brandText: '#34d399',
  brandSoft: '#022c22',
  dangerText: '#fca5a5',
  warningText: '#fbbf24',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const pair = (text: string, fill: string) => ({ text, fill });

const lightTones = {
  neutral: pair('#4b5563', '#f3f4f6'),
  info: pair('#1d4ed8', '#dbeafe'),
  success: pair('#047857', '#d1fae5'),
  warning: pair('#92400e', '#fef3c7'),
  danger: pair('#b91c1c', '#fee2e2'),
  purple: pair('#7e22ce', '#f3e8ff'),
  cyan: pair('#155e75', '#cffafe'),
  pink: pair('#be185d', '#fce7f3'),
};

const darkTones: typeof lightTones = {
  neutral: pair('#d4d4d8', '#27272a'),
  info: pair('#93c5fd', '#1e3a8a'),
  success: pair('#34d399', '#064e3b'),
  warning: pair('#fcd34d', '#451a03'),
  danger: pair('#fca5a5', '#7f1d1d'),
  purple: pair('#d8b4fe', '#3b0764'),
  cyan: pair('#67e8f9', '#083344'),
  pink: pair('#f9a8d4', '#500724'),
};

const type = {
  number: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  hero: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  total: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  // Safari on an iPhone zooms the page when a smaller input takes focus.
  input: { fontSize: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

const measures = {
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: {
    small: 8,
    chip: 10,
    control: 12,
    search: 14,
    card: 16,
    dialog: 20,
    hero: 24,
    sheet: 28,
    pill: 999,
  },
  size: { touch: 44, field: 48, button: 52, header: 56, tabBar: 64, form: 720, page: 1120, wide: 900 },
};

export const lightTheme = {
  ...measures,
  dark: false,
  colors: lightColors,
  tones: lightTones,
  hero: { from: '#047857', to: '#064e3b' },
  shadow: { card: '0 6px 16px rgba(15, 23, 42, 0.04)', floating: '0 8px 20px rgba(15, 23, 42, 0.14)' },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...measures,
  dark: true,
  colors: darkColors,
  tones: darkTones,
  hero: { from: '#000000', to: '#064e3b' },
  shadow: { card: '0 6px 16px rgba(0, 0, 0, 0.2)', floating: '0 8px 20px rgba(0, 0, 0, 0.5)' },
};

export type ColorName = keyof Theme['colors'];
/** A text colour with the fill that it reads on. */
export type Tone = keyof Theme['tones'];
export type TextVariant = keyof Theme['type'];
export type Space = keyof Theme['space'];
