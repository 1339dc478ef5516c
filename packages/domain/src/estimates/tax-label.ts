import { formatPercent } from '../money';
import type { Tax } from './content';

export const taxLabel = ({ name, ratePercent }: Tax): string => `${name} (${formatPercent(ratePercent)})`;
