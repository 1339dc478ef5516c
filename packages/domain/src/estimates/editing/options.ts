import { defaultOptionLabels } from '../content';
import type { EstimateContent, Option } from '../content';
import { mapOptions, patched } from './lines';
import type { NewId } from './lines';

export type OptionPatch = Partial<Pick<Option, 'label' | 'description' | 'photoKeys' | 'discount'>>;

function freeLabel(options: readonly Option[]): string {
  const inTurn = [...defaultOptionLabels.slice(options.length), ...defaultOptionLabels];
  return inTurn.find((label) => options.every((option) => option.label !== label)) ?? '';
}

/** Adds an option last. A copy shares its source's lines, add-ons and discount. */
export function addOption(content: EstimateContent, copyOf: string | null, id: string): EstimateContent {
  const source = content.options.find((option) => option.id === copyOf);
  const option: Option = {
    id,
    label: freeLabel(content.options),
    lines: source?.lines ?? [],
    addOns: source?.addOns ?? [],
    discount: source?.discount,
  };
  return { ...content, options: [...content.options, option] };
}

/** Copies the last option until there are enough. A draft that becomes three recommends its middle one. */
export function growTo(content: EstimateContent, count: number, newId: NewId): EstimateContent {
  let grown = content;
  while (grown.options.length < count) grown = addOption(grown, grown.options.at(-1)?.id ?? null, newId());
  const middle = grown !== content && count === 3 ? grown.options[1] : undefined;
  return middle ? { ...grown, recommendedOptionId: grown.recommendedOptionId ?? middle.id } : grown;
}

export function updateOption(
  content: EstimateContent,
  optionId: string,
  patch: OptionPatch,
): EstimateContent {
  return mapOptions(content, (option) => (option.id === optionId ? patched(option, patch) : option));
}

/** The last option stays. */
export function removeOption(content: EstimateContent, optionId: string): EstimateContent {
  const options = content.options.filter(({ id }) => id !== optionId);
  if (options.length === 0 || options.length === content.options.length) return content;
  const stillRecommends = options.length > 1 && content.recommendedOptionId !== optionId;
  return { ...content, options, recommendedOptionId: stillRecommends ? content.recommendedOptionId : null };
}
