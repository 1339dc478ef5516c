import type { Option } from '@crm/domain/estimates/content';
import { optionMargin } from '@crm/domain/estimates/pricing';
import { isUnderFloor } from '@crm/domain/estimates/warnings';
import { formatPercent } from '@crm/domain/money';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { useCompany } from '@/session/company';

export interface ShownMargin {
  /** Null while no line has a cost. */
  percent: string | null;
  /** The company's floor, when the margin is under it. */
  missedFloor: string | null;
  linesWithoutCost: number;
}

/** An option's margin as staff read it, or null while costs are hidden. */
export function useMargin(option: Option): ShownMargin | null {
  const [costsHidden] = useCostsHidden();
  const floor = useCompany().marginFloorPercent;
  if (costsHidden || option.lines.length === 0) return null;
  const { percent, linesWithoutCost } = optionMargin(option);
  const isUnder = isUnderFloor(percent, floor);
  return {
    // Rounded to a whole number, 29.6% would read as the 30% floor that it misses.
    percent: percent && formatPercent(percent, isUnder ? 2 : 0),
    missedFloor: isUnder && floor !== null ? formatPercent(floor) : null,
    linesWithoutCost,
  };
}
