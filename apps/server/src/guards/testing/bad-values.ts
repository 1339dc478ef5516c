// Values for one field: those that must be refused, and extremes that may be taken but must do no harm.
import type { Field } from './fields';
import { nameOf } from './fields';

export interface BadValue {
  value: unknown;
  isWrong: boolean;
}

const wrong = (...values: unknown[]): BadValue[] => values.map((value) => ({ value, isWrong: true }));
const extreme = (...values: unknown[]): BadValue[] => values.map((value) => ({ value, isWrong: false }));

const ofType: Record<string, unknown> = {
  string: 'text',
  number: 7,
  boolean: true,
  array: [[]],
  object: { toString: null },
};

const WRONG_DAYS = ['2027-02-30', '2027-13-01', '0000-01-01', '0001-01-01', '10000-01-01', '-2027-01-01'];
const EXTREME_DAYS = ['1970-01-01', '2999-12-31'];

function texts({ format, value, ...field }: Field): BadValue[] {
  const sample = typeof value === 'string' ? value : 'a';
  const unstorable = wrong(`${sample}\0`, `${sample}\ud800`, 'x'.repeat(1_000_001));
  if (format === 'uuid') {
    return [...unstorable, ...wrong('', '1 or 1=1'), ...extreme('00000000-0000-0000-0000-000000000000')];
  }
  if (format === 'date') return [...unstorable, ...wrong(...WRONG_DAYS), ...extreme(...EXTREME_DAYS)];
  if (format === 'date-time') {
    return [
      ...unstorable,
      ...wrong(
        ...WRONG_DAYS.map((day) => `${day}T12:00:00Z`),
        '2027-01-01T25:00:00Z',
        '2027-01-01T12:00:00+99:00',
      ),
      ...extreme('1970-01-01T00:00:00+23:59', '2999-12-31T23:59:59.999999999-23:59'),
    ];
  }
  if (
    /^[\d.]+$/.test(sample) ||
    /price$|cost$|percent$|qty$|amount$/i.test(nameOf({ ...field, format, value }))
  ) {
    return [
      ...unstorable,
      ...extreme('NaN', '1e999', '9'.repeat(40), `0.${'0'.repeat(40)}1`, '0', '-1', '0.0001'),
      ...extreme('999999999.9999', '-999999999.9999', '999999999999.99'),
    ];
  }
  return [...unstorable, ...extreme('', '__proto__', `%_\\'"{}<b>&|!:*(\r\n\u202e`, '𒐫'.repeat(100))];
}

const numbers = () => extreme(0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308, 5e-324);

function lists({ value }: Field): BadValue[] {
  const [item] = Array.isArray(value) ? (value as unknown[]) : [];
  return [...wrong([null]), ...extreme([], ...(item === undefined ? [] : [[item, item]]))];
}

export function badValuesFor(field: Field): BadValue[] {
  const types = field.types.map((type) => (type === 'integer' ? 'number' : type));
  const otherTypes = Object.keys(ofType).filter((type) => !types.includes(type));
  return [
    ...wrong(...otherTypes.map((type) => ofType[type])),
    ...extreme(null, undefined),
    ...(types.includes('string') ? texts(field) : []),
    ...(types.includes('number') ? numbers() : []),
    ...(types.includes('array') ? lists(field) : []),
    ...(types.includes('object') ? extreme({}) : []),
  ];
}

/** As they stand in an address. None is a UUID, a link's token, a number, a day or a choice. */
export const wrongInAddress = ['%00', '%ED%A0%80', '%ZZ', '..%2F..', "1'%22", 'x'.repeat(2500)];

export const extremeInQuery = [
  ...[
    '',
    '-1',
    '0',
    '1.5',
    '1e30',
    '9007199254740991',
    'NaN',
    '__proto__',
    '%25_%5C',
    '%26%7C!:*(',
    '{}',
    '[]',
  ],
  ...[...WRONG_DAYS, ...EXTREME_DAYS].flatMap((day) => [day, `${day}T00:00:00Z`]),
];
