import type { EstimateContent } from './content';
import { linesOf } from './editing/lines';

/** The photos of the site, the options and their lines. */
export function shownPhotoKeys(content: EstimateContent): Set<string> {
  const holders = [content, ...content.options, ...content.options.flatMap(linesOf)];
  return new Set(holders.flatMap(({ photoKeys }) => photoKeys ?? []));
}

/** Every file that the content names, which includes a photo that only a caption still refers to. */
export const mediaKeysOf = (content: EstimateContent): string[] => [
  ...new Set([...shownPhotoKeys(content), ...content.photoNotes.map(({ key }) => key)]),
];
