import * as z from 'zod';
import type { CompanySettings } from '../company/records';
import * as f from '../fields';

const CHOOSE_STARS = 'Choose from 1 to 5 stars';

export const ratingInput = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(5, CHOOSE_STARS),
  comment: f.clearable(f.longText),
});

export const rating = z.object({
  stars: z.int(),
  comment: f.out.maybeText,
  /** The client was shown the review link. The app itself never publishes a rating. */
  sentToPublic: z.boolean(),
  at: f.out.text,
});
export type Rating = z.infer<typeof rating>;

export const isLowRating = (stars: number): boolean => stars <= 3;

export function reviewLinkFor(
  stars: number,
  settings: Pick<CompanySettings, 'reviewUrl' | 'reviewLinkForEveryone'>,
): string | null {
  return isLowRating(stars) && !settings.reviewLinkForEveryone ? null : settings.reviewUrl;
}
