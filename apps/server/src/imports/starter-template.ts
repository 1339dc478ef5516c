import { randomUUID } from 'node:crypto';
import { blankContent } from '@crm/domain/estimates/content';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { pick, setPickedCount } from '@crm/domain/estimates/editing/picks';
import type { Entry } from '@crm/domain/pricebook/entries';
import type { Starter } from './starter-data';

/** Builds the template with the picker's own steps, so its lines behave like ones that were tapped in. */
export function starterTemplate({ template }: Starter, entryOf: (key: string) => Entry): EstimateContent {
  const picked = (key: string, list: 'lines' | 'addOns') => ({
    entry: entryOf(key),
    to: { optionId: null, section: null, list },
  });

  let content: EstimateContent = { ...blankContent, title: template.name };
  for (const [key, count] of Object.entries(template.lines)) {
    const line = picked(key, 'lines');
    content = setPickedCount(pick(content, line, randomUUID), line, count, randomUUID);
  }
  for (const key of template.addOns) content = pick(content, picked(key, 'addOns'), randomUUID);

  return {
    ...content,
    options: content.options.map((option, index) => ({
      ...option,
      description: template.optionDescriptions[index],
    })),
    recommendedOptionId: content.options[1]?.id ?? null,
  };
}
