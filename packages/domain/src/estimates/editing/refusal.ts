import type Big from 'big.js';
import * as f from '../../fields';
import { limits } from '../../limits';
import { toQuantity } from '../../money';
import type { Decimal } from '../../money';
import type { EstimateContent } from '../content';

/** An edit that would make a draft the server refuses. The message is for the user. */
export class EditRefused extends Error {}

export function checkedQuantity(value: Big): Decimal {
  const checked = f.quantity.safeParse(toQuantity(value));
  if (!checked.success) throw new EditRefused('That quantity is too large');
  return checked.data;
}

function refuseOver(count: number, limit: number, what: string): void {
  if (count > limit) throw new EditRefused(`Use at most ${limit} ${what}`);
}

export function withinLimits(content: EstimateContent): EstimateContent {
  refuseOver(content.options.length, limits.options, 'options');
  refuseOver(content.measures.length, limits.measures, 'measures');
  refuseOver(content.photoKeys.length, limits.photosPerEstimate, 'photos');
  for (const { lines, addOns, photoKeys } of content.options) {
    refuseOver(lines.length, limits.linesPerOption, 'lines in an option');
    refuseOver(addOns.length, limits.addOnsPerOption, 'add-ons in an option');
    for (const holder of [{ photoKeys }, ...lines, ...addOns]) {
      refuseOver(holder.photoKeys?.length ?? 0, limits.photosPerEstimate, 'photos');
    }
  }
  return content;
}
