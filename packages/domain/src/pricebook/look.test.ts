import fontGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { expect, test } from 'vitest';
import { glyphNames, tileLook } from './look';

test.each([
  ['40 gal gas water heater', 'water-boiler'],
  ['Condensing tankless water heater', 'fire'],
  ['Expansion tank', 'storage-tank'],
  ['Copper pipe, ¾″', 'pipe'],
  ['Install labor', 'wrench'],
  ['Haul away old unit', 'truck-outline'],
  ['3-ton A/C, 16 SEER2', 'air-conditioner'],
  ['GFCI outlets', 'power-socket-us'],
  ['Drywall patch', 'texture'],
  ['Wall painting, two coats', 'format-paint'],
  ['Architectural shingles', 'home-roof'],
  ['Hardwood mulch', 'shovel'],
  ['Planting bed', 'sprout-outline'],
  ['Shaker cabinets', 'wardrobe-outline'],
  ['Deep cleaning', 'broom'],
  ['Building permit', 'file-certificate-outline'],
  ['Évier de cuisine', 'countertop-outline'],
])('%s gets %s', (name, icon) => {
  expect(tileLook({ name }).icon).toBe(icon);
});

test('the category decides when the name says nothing', () => {
  expect(tileLook({ name: 'XR-50', category: 'Plumbing > Water heaters' }).icon).toBe('water-boiler');
});

test('a chosen icon wins, unless it is not one of ours', () => {
  expect(tileLook({ name: 'Toilet', icon: 'ladder' }).icon).toBe('ladder');
  expect(tileLook({ name: 'Toilet', icon: 'constructor' }).icon).toBe('toilet');
});

test.each(['XR-50', 'Zzyzx'])('a line that copies the glyph of %s looks like its tile', (name) => {
  const tile = tileLook({ name, category: name === 'XR-50' ? 'Roofing' : null });
  expect(tileLook({ name, icon: tile.icon })).toEqual(tile);
});

test('every glyph is in the icon font, once', () => {
  expect(glyphNames.filter((name) => !(name in fontGlyphs))).toEqual([]);
  expect(new Set(glyphNames).size).toBe(glyphNames.length);
});
