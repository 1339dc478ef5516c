// What the picker's taps do, in the sheet on a phone and in the pane on a wide screen.
import { defaultOptionLabels } from '@crm/domain/estimates/content';
import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { levelCount } from '@crm/domain/estimates/editing/picks';
import { formatMoney, ZERO } from '@crm/domain/money';
import type { Entry } from '@crm/domain/pricebook/entries';
import { choose } from '@/components/dialog';
import { newId } from '@/offline/ids';
import type { Dispatch, Editing } from '../editor/editing';

export interface PickerProps extends Editing {
  to: Destination;
  onChangeDestination: (to: Destination) => void;
  /** False for a plain list of lines, which has no options, add-ons or sections. */
  tiers: boolean;
  onOpenLine: (lineId: string) => void;
}

export const EVERY_OPTION: Destination = { optionId: null, list: 'lines', section: null };

/** Asks which level of a set or kit to take, and adds that one alone. */
export async function pickOneLevel(dispatch: Dispatch, entry: Entry, to: Destination): Promise<void> {
  const labels =
    entry.kind === 'levels'
      ? entry.levels.map(({ item }) => `${item.name} · ${formatMoney(item.price)}`)
      : defaultOptionLabels.slice(0, levelCount(entry));
  const chosen = await choose({
    title: entry.name,
    message: 'Which level?',
    options: labels.map((label, index) => ({ value: String(index), label, variant: 'secondary' })),
  });
  if (chosen !== null) dispatch({ type: 'pick', entry, to, level: Number(chosen) });
}

/** Adds a line that is not in the pricebook, and returns its id. */
export function addTypedLine(dispatch: Dispatch, name: string, to: Destination): string {
  const line = { id: newId(), name: name.trim(), qty: '1', unitPrice: ZERO, taxable: true };
  dispatch({ type: 'addLine', line, to });
  return line.id;
}
