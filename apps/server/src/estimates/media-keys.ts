import type { EstimateContent } from '@crm/domain/estimates/content';
import { linesOf } from '@crm/domain/estimates/editing/lines';

export function mediaKeysOf(content: EstimateContent): string[] {
  const holders = [content, ...content.options, ...content.options.flatMap(linesOf)];
  const noted = content.photoNotes.map(({ key }) => key);
  return [...new Set([...holders.flatMap(({ photoKeys }) => photoKeys ?? []), ...noted])];
}
