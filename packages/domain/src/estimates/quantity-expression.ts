// Reads what a contractor writes for a quantity: 2 × (12 + 14) × 8, 1 1/2, ¾, 12' 6".
// jsep parses it and the tree is worked out in exact fractions, so nothing is ever run as code.
import Big from 'big.js';
import jsep from 'jsep';
import * as f from '../fields';
import { limits } from '../limits';
import { readTypedDecimal, toQuantity } from '../money';
import type { Decimal } from '../money';

export type QuantityReading =
  { value: Decimal; problem?: undefined } | { value?: undefined; problem: string };

const UNREADABLE = 'Enter a number or a sum, like 2.5, 1 1/2 or 12′ 6″ × 8';

class Unreadable extends Error {}

const FRACTION_GLYPH = /[¼-¾⅐-⅞]/g;
const MIXED_NUMBER = /(?<![\d./])(\d+)(?:\s+|-)(\d+)\/(\d+)(?![\d.])/g;
const BARE_FRACTION = /(?<![\d./(+])\d+\/\d+(?![\d./])/g;
const AMOUNT = String.raw`(\d+\.?\d*|\.\d+|\([\d+/]+\))`;
// Inches after feet may drop their mark (12' 6) unless a dash joins them, where it could be a minus.
const FEET = new RegExp(String.raw`${AMOUNT}\s*'(?:-${AMOUNT}\s*"|\s*${AMOUNT}(?![\d.]|\s*')\s*"?)?`, 'g');
const INCHES = new RegExp(String.raw`${AMOUNT}\s*"`, 'g');

/** Rewrites the trade's notation as plain arithmetic. Lengths come out in feet. */
function asArithmetic(typed: string): string {
  return typed
    .toLowerCase()
    .replace(FRACTION_GLYPH, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/[″”“]|[′’']{2}|inch(?:es)?|in\b/g, '"')
    .replace(/[′’‘]|feet|foot|ft/g, "'")
    .replace(/[\d.]*,[\d.,]*/g, (number) => readTypedDecimal(number) ?? number)
    .replace(MIXED_NUMBER, (written, whole: string, top: string, bottom: string) =>
      new Big(top).lt(bottom) ? `(${whole}+${top}/${bottom})` : written,
    )
    .replace(BARE_FRACTION, '($&)')
    .replace(FEET, (_, feet: string, dashed?: string, inches?: string) => {
      return `(${feet}+${dashed ?? inches ?? 0}/12)`;
    })
    .replace(INCHES, '($1/12)')
    .replace(/[×x·]/g, '*')
    .replace(/÷/g, '/')
    .replace(/([\d)])\(/g, '$1*(');
}

type Fraction = readonly [top: Big, bottom: Big];

function combine(operator: string, [a, b]: Fraction, [c, d]: Fraction): Fraction {
  switch (operator) {
    case '+':
      return [a.times(d).plus(c.times(b)), b.times(d)];
    case '-':
      return [a.times(d).minus(c.times(b)), b.times(d)];
    case '*':
      return [a.times(c), b.times(d)];
    case '/':
      if (c.eq(0)) throw new Unreadable('That divides by zero');
      return [a.times(d), b.times(c)];
    default:
      throw new Unreadable(UNREADABLE);
  }
}

function workOut(expression: jsep.Expression): Fraction {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'BinaryExpression')
    return combine(node.operator, workOut(node.left), workOut(node.right));
  if (node.type === 'UnaryExpression' && (node.operator === '-' || node.operator === '+')) {
    return combine(node.operator, [new Big(0), new Big(1)], workOut(node.argument));
  }
  // A literal's `value` has been through a float; `raw` is the digits as typed.
  const digits = node.type === 'Literal' ? readTypedDecimal(node.raw) : null;
  if (digits === null) throw new Unreadable(UNREADABLE);
  return [new Big(digits), new Big(1)];
}

function parse(arithmetic: string): jsep.Expression {
  try {
    return jsep(arithmetic);
  } catch {
    throw new Unreadable(UNREADABLE);
  }
}

const FourPlaces = Big();
FourPlaces.DP = 4;
FourPlaces.RM = Big.roundHalfUp;

export function readQuantity(typed: string): QuantityReading {
  if (typed.length > limits.nameLength) return { problem: `Use at most ${limits.nameLength} characters` };
  try {
    const [top, bottom] = workOut(parse(asArithmetic(typed)));
    const checked = f.quantity.safeParse(toQuantity(new FourPlaces(top).div(bottom)));
    return checked.success ? { value: checked.data } : { problem: 'That number is too large' };
  } catch (error) {
    if (error instanceof Unreadable) return { problem: error.message };
    throw error;
  }
}
