import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dropBlock, HOUR_HEIGHT, layOutDay, layOutWeek, MIN_BLOCK_HEIGHT, MIN_BLOCK_WIDTH } from './board';

const zone = 'America/Chicago';
const laneIds = ['ana', 'luis', null];
const iso = (time: string) => new Date(`2030-${time}`).toISOString();
const visit = (start: string, end: string, memberIds = ['ana']) => ({
  id: start,
  start: iso(start),
  end: iso(end),
  memberIds,
});
const frame = (date: string) => ({ day: `2030-${date}`, zone, laneIds, room: 600 });
const hoursOf = ({ top, height }) => [top / HOUR_HEIGHT, (top + height) / HOUR_HEIGHT];

test.each([
  ['03-09', '03-10', visit('03-09T22:00-06:00', '03-10T06:00-05:00')],
  ['11-02', '11-03', visit('11-02T22:00-05:00', '11-03T06:00-06:00')],
])('a night visit from %s stands at its wall-clock hours, though the clocks change', (eve, day, night) => {
  expect(layOutDay([night], frame(eve)).blocks.map(hoursOf)).toEqual([[22, 24]]);
  expect(layOutDay([night], frame(day)).blocks.map(hoursOf)).toEqual([[0, 6]]);
});

test('a visit shows in each of its members’ lanes, or else in the last', () => {
  const visits = [
    visit('03-05T09:00-06:00', '03-05T10:00-06:00', ['ana', 'luis']),
    visit('03-05T10:00-06:00', '03-05T11:00-06:00', []),
  ];
  const { lanes, blocks } = layOutDay(visits, frame('03-05'));
  expect(lanes.map(({ left }) => left)).toEqual([0, 200, 400]);
  expect(blocks.map(({ memberId, left }) => [memberId, left])).toEqual([
    ['ana', 0],
    ['luis', 200],
    [null, 400],
  ]);
});

const anyVisit = fc
  .record({
    id: fc.uuid(),
    minute: fc.integer({ min: -600, max: 2000 }),
    length: fc.integer({ min: 1, max: 900 }),
    memberIds: fc.subarray(['ana', 'luis']),
  })
  .map(({ minute, length, ...rest }) => {
    const at = (minutes: number) =>
      new Date(Date.parse(iso('11-03T05:00Z')) + minutes * 60_000).toISOString();
    return { ...rest, start: at(minute), end: at(minute + length) };
  });

test.each([layOutDay, layOutWeek])('%o never covers, shrinks or strands a visit', (layOut) => {
  const SLACK = 1e-6;
  const check = (visits) => {
    const board = layOut(visits, frame('11-03'));
    const lastRow = board.rows.at(-1);
    for (const [index, block] of board.blocks.entries()) {
      const lane = board.lanes.find(({ memberId }) => memberId === block.memberId);
      expect(block.width).toBeGreaterThan(MIN_BLOCK_WIDTH - SLACK);
      expect(block.height).toBeGreaterThanOrEqual(MIN_BLOCK_HEIGHT);
      expect(block.left + block.width).toBeLessThan(lane.left + lane.width + SLACK);
      expect(block.top + block.height).toBeLessThan(lastRow.top + lastRow.height + SLACK);
      const meets = (other, from, size) =>
        Math.min(block[from] + block[size], other[from] + other[size]) - Math.max(block[from], other[from]) >
        SLACK;
      const covered = board.blocks
        .slice(0, index)
        .filter((other) => meets(other, 'left', 'width') && meets(other, 'top', 'height'));
      expect(covered).toEqual([]);
      expect(block.visit).toMatchObject(dropBlock(board, block, { x: 3, y: -3 }));
    }
  };
  fc.assert(fc.property(fc.array(anyVisit, { maxLength: 12 }), check), { seed: 7, numRuns: 60 });
});

test('a drop in the day snaps to a quarter of an hour, and stays within the day', () => {
  const board = layOutDay([visit('03-05T09:05-06:00', '03-05T10:05-06:00')], frame('03-05'));
  const startAfter = (hours: number) =>
    dropBlock(board, board.blocks[0], { x: 0, y: hours * HOUR_HEIGHT }).start;
  expect([1.2, -30, 30].map(startAfter)).toEqual(
    ['03-05T10:15-06:00', '03-05T00:00-06:00', '03-05T23:45-06:00'].map(iso),
  );
});

test('a drop in another lane replaces only that lane’s member', () => {
  const together = visit('03-05T09:00-06:00', '03-05T10:00-06:00', ['ana', 'luis']);
  const board = layOutDay([together], {
    ...frame('03-05'),
    laneIds: ['ana', 'luis', 'sam', null],
    room: 800,
  });
  const crewAfter = (x: number) => dropBlock(board, board.blocks[0], { x, y: 0 }).memberIds;
  expect([-500, 200, 400, 600].map(crewAfter)).toEqual([
    ['ana', 'luis'],
    ['luis'],
    ['luis', 'sam'],
    ['luis'],
  ]);
});

test('a drop in the week moves the whole visit by days, and keeps its hours across a clock change', () => {
  const board = layOutWeek([visit('03-05T08:00-06:00', '03-06T17:00-06:00')], frame('03-04'));
  const [, secondDay] = board.blocks;
  expect(dropBlock(board, secondDay, { x: 0, y: board.rows[6].top - secondDay.top })).toMatchObject({
    start: iso('03-09T08:00-06:00'),
    end: iso('03-10T17:00-05:00'),
  });
});
