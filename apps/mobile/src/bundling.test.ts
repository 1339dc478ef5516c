// The web build swaps in smaller data files. These tests show that nothing in use is lost by that.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const read = (file) => JSON.parse(readFileSync(file, 'utf8'));

test('every zone keeps its offsets in the years that the app deals with', () => {
  const { zones } = read(require('../bundling/zone-rules').recentZoneRules());
  const moments = [2012, 2026, 2027, 2040, 2099].flatMap((year) =>
    [0, 2, 6, 10].map((month) => Date.UTC(year, month, 12)),
  );
  const offsets = (zone) => moments.map((at) => zone.utcOffset(at));

  expect(zones.length).toBeGreaterThan(300);
  for (const packed of zones) {
    const trimmed = new moment.tz.Zone(packed);
    expect(offsets(trimmed), trimmed.name).toEqual(offsets(moment.tz.zone(trimmed.name)));
  }
});

test('the icon names cover the app’s own and the pricebook’s', async () => {
  const names = Object.keys(read((await require('../bundling/icon-set').smallIconSet()).names));
  expect(names).toEqual(expect.arrayContaining(['chevron-left', 'chevron-right', 'water-boiler']));
  expect(names.length).toBeLessThan(1500);
});
