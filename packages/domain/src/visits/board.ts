// Where the schedule draws each visit, and what dropping one somewhere else means. Both views have a lane for
// each member; the day's rows are hours and the week's are days. Lengths are in points.
import { addDays, daysBetween } from '../calendar';
import type { Day } from '../calendar';
import type { Span, Visit } from './records';
import { byStart, MINUTES_A_DAY, minutesInto, overlaps, shiftSpan, spanOfDays, USUAL_START } from './times';

export const HOUR_HEIGHT = 64;
/** Where a day opens. */
export const WORKDAY_TOP = 7 * HOUR_HEIGHT;
export const MIN_BLOCK_WIDTH = 132;
export const MIN_BLOCK_HEIGHT = 48;
const WEEK_BLOCK_HEIGHT = 60;
/** Kept free beside or under the visits, so that a busy time can still be tapped to add another. */
const FREE_WIDTH = 12;
const FREE_HEIGHT = 44;
const SNAP_MINUTES = 15;

export type Booking = Pick<Visit, 'id' | 'start' | 'end' | 'memberIds'>;
export type Placement = Pick<Visit, 'start' | 'end' | 'memberIds'>;

/** A member's id, or null for the lane of visits that have nobody. */
export type LaneId = string | null;

export interface Lane {
  memberId: LaneId;
  left: number;
  width: number;
}

export interface BoardRow {
  day: Day;
  /** When a visit booked in this row starts, in minutes from midnight. */
  minute: number;
  top: number;
  height: number;
}

/** One day's part of a visit, in the lane of one of its members. */
export interface Block<Item extends Booking = Booking> {
  visit: Item;
  memberId: LaneId;
  day: Day;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Board<Item extends Booking = Booking> {
  view: 'day' | 'week';
  zone: string;
  lanes: Lane[];
  rows: BoardRow[];
  blocks: Block<Item>[];
}

interface Frame {
  /** The day, or the week's first. */
  day: Day;
  zone: string;
  laneIds: readonly LaneId[];
  /** Lanes stretch to fill this width. */
  room: number;
}

export interface Offset {
  x: number;
  y: number;
}

const total = (lengths: number[]) => lengths.reduce((sum, length) => sum + length, 0);
const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);
const heightOf = (minutes: number) => (minutes * HOUR_HEIGHT) / 60;

const isInLane = ({ memberIds }: Booking, laneId: LaneId) =>
  laneId === null ? memberIds.length === 0 : memberIds.includes(laneId);

function visitsOn<Item extends Span>(visits: readonly Item[], day: Day, zone: string): Item[] {
  const wholeDay = spanOfDays(day, day, zone);
  return visits.filter((visit) => overlaps(visit, wholeDay)).sort(byStart);
}

/** A lane widens with the visits that stand side by side in it, so that none gets too narrow to read. */
function lanesOf({ laneIds, room }: Frame, abreast: (index: number) => number): Lane[] {
  const needs = laneIds.map((_, index) => abreast(index) * MIN_BLOCK_WIDTH + FREE_WIDTH);
  const spare = Math.max(0, room - total(needs)) / needs.length;
  return laneIds.map((memberId, index) => ({
    memberId,
    left: total(needs.slice(0, index)) + index * spare,
    width: (needs[index] ?? 0) + spare,
  }));
}

function extentOn({ day, zone }: Frame, { start, end }: Span) {
  const edge = (at: string) => heightOf(clamp(minutesInto(day, at, zone), 0, MINUTES_A_DAY));
  const height = Math.max(edge(end) - edge(start), MIN_BLOCK_HEIGHT);
  return { top: Math.min(edge(start), heightOf(MINUTES_A_DAY) - height), height };
}

/** Gives each visit the first free column of its cluster of overlaps. `cluster` ends up with one entry a column. */
function sideBySide<Item extends Booking>(frame: Frame, visits: Item[]) {
  let bottoms: number[] = [];
  return visits
    .map((visit) => ({ visit, ...extentOn(frame, visit) }))
    .sort((a, b) => a.top - b.top)
    .map((piece) => {
      if (bottoms.every((bottom) => bottom <= piece.top)) bottoms = [];
      const free = bottoms.findIndex((bottom) => bottom <= piece.top);
      const column = free === -1 ? bottoms.length : free;
      bottoms[column] = piece.top + piece.height;
      return { ...piece, column, cluster: bottoms };
    });
}

export function layOutDay<Item extends Booking>(visits: readonly Item[], frame: Frame): Board<Item> {
  const { day, zone, laneIds } = frame;
  const ofDay = visitsOn(visits, day, zone);
  const pieces = laneIds.map((laneId) =>
    sideBySide(
      frame,
      ofDay.filter((visit) => isInLane(visit, laneId)),
    ),
  );
  const piecesIn = (index: number) => pieces[index] ?? [];
  const lanes = lanesOf(frame, (index) => Math.max(1, ...piecesIn(index).map(({ column }) => column + 1)));

  const blocks = lanes.flatMap((lane, index) =>
    piecesIn(index).map(({ column, cluster, ...piece }) => {
      const width = (lane.width - FREE_WIDTH) / cluster.length;
      return { ...piece, memberId: lane.memberId, day, left: lane.left + column * width, width };
    }),
  );
  const rows = Array.from({ length: 24 }, (_, hour) => ({
    day,
    minute: hour * 60,
    top: hour * HOUR_HEIGHT,
    height: HOUR_HEIGHT,
  }));
  return { view: 'day', zone, lanes, rows, blocks };
}

export function layOutWeek<Item extends Booking>(visits: readonly Item[], frame: Frame): Board<Item> {
  const lanes = lanesOf(frame, () => 1);
  const board: Board<Item> = { view: 'week', zone: frame.zone, lanes, rows: [], blocks: [] };
  let top = 0;
  for (let index = 0; index < 7; index++) {
    const day = addDays(frame.day, index);
    const ofDay = visitsOn(visits, day, frame.zone);
    const blocks = lanes.flatMap(({ memberId, left, width }) =>
      ofDay
        .filter((visit) => isInLane(visit, memberId))
        .map((visit, place) => {
          const box = { left, width, top: top + place * WEEK_BLOCK_HEIGHT, height: WEEK_BLOCK_HEIGHT };
          return { visit, memberId, day, ...box };
        }),
    );
    const bottom = Math.max(top + FREE_HEIGHT / 2, ...blocks.map((block) => block.top + block.height));
    const height = bottom - top + FREE_HEIGHT;
    board.blocks.push(...blocks);
    board.rows.push({ day, minute: USUAL_START, top, height });
    top += height;
  }
  return board;
}

function minutesMoved({ view, rows, zone }: Board, block: Block, down: number): number {
  if (view === 'week') {
    const row = rows.findLast(({ top }) => top <= block.top + block.height / 2 + down) ?? rows[0];
    return daysBetween(block.day, row?.day ?? block.day) * MINUTES_A_DAY;
  }
  const dragged = (down * 60) / HOUR_HEIGHT;
  if (Math.abs(dragged) < SNAP_MINUTES / 2) return 0;
  const start = minutesInto(block.day, block.visit.start, zone);
  const snapped = Math.round((start + dragged) / SNAP_MINUTES) * SNAP_MINUTES;
  return clamp(snapped, start < 0 ? -Infinity : 0, MINUTES_A_DAY - SNAP_MINUTES) - start;
}

/** The visit's time and members once this block is let go. Its other members stay on it. */
export function dropBlock(board: Board, block: Block, { x, y }: Offset): Placement {
  const { visit, memberId: from } = block;
  const span = shiftSpan(visit, minutesMoved(board, block, y), board.zone);
  const lane = board.lanes.findLast(({ left }) => left <= block.left + block.width / 2 + x) ?? board.lanes[0];
  if (!lane || lane.memberId === from) return { ...span, memberIds: visit.memberIds };
  const staying = visit.memberIds.filter((id) => id !== from && id !== lane.memberId);
  return { ...span, memberIds: lane.memberId ? [...staying, lane.memberId] : staying };
}
