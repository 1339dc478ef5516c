import { tints } from '@crm/domain/pricebook/look';
import type { Gradient } from '@crm/domain/pricebook/look';
import { jobStyles } from '../job/styles';
import { baseStyles } from './base-styles';
import { estimateStyles } from './estimate-styles';

const tintRule = (name: string, { from, to, ink }: Gradient) =>
  `.tint-${name}{background:linear-gradient(135deg,${from},${to});color:${ink}}`;

const tintStyles = Object.values(tints).map(
  (tint) =>
    `${tintRule(tint.name, tint)}@media(prefers-color-scheme:dark){${tintRule(tint.name, tint.dark)}}`,
);

/** They travel inside the page, so that its first paint waits for nothing else. */
export const styles = [baseStyles, estimateStyles, jobStyles, ...tintStyles].join('').replaceAll('\n', ' ');
