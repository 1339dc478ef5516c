// What a new estimate or template starts with.
import type { CompanySettings } from '../../company/records';
import { blankContent, contentOf } from '../content';
import type { EstimateContent, Line } from '../content';
import { shownPhotoKeys } from '../photo-keys';
import type { NewId } from './lines';
import { growTo } from './options';

export type EstimateDefaults = Pick<CompanySettings, 'terms' | 'taxes' | 'paymentSchedule' | 'priceDisplay'>;

/** Drops the captions and marks of photos that the estimate no longer shows. */
export function withoutStrayNotes(content: EstimateContent): EstimateContent {
  if (content.photoNotes.length === 0) return content;
  const shown = shownPhotoKeys(content);
  const photoNotes = content.photoNotes.filter(({ key }) => shown.has(key));
  return photoNotes.length === content.photoNotes.length ? content : { ...content, photoNotes };
}

/** A copy with ids of its own and no expiry date. Shared lines stay shared. */
export function duplicateContent(source: EstimateContent, newId: NewId): EstimateContent {
  const ids = new Map<string, string>();
  const renewed = (id: string): string => {
    const known = ids.get(id) ?? newId();
    ids.set(id, known);
    return known;
  };
  const copyLine = (line: Line): Line => ({ ...line, id: renewed(line.id) });
  const copy: EstimateContent = {
    ...contentOf(source),
    expiresAt: null,
    recommendedOptionId: source.recommendedOptionId && renewed(source.recommendedOptionId),
    paymentSchedule: source.paymentSchedule.map((milestone) => ({ ...milestone, id: newId() })),
    options: source.options.map(({ id, label, description, photoKeys, discount, lines, addOns }) => ({
      id: renewed(id),
      label,
      description,
      photoKeys,
      discount,
      lines: lines.map(copyLine),
      addOns: addOns.map(copyLine),
    })),
  };
  return growTo(copy, 1, newId);
}

/** The work without the site: one client's photos must not reach the next. */
export function templateContent(source: EstimateContent): EstimateContent {
  return withoutStrayNotes({ ...contentOf(source), expiresAt: null, photoKeys: [] });
}

/** The company's defaults fill whatever the template leaves open. */
export function contentFromTemplate(
  template: EstimateContent,
  defaults: EstimateDefaults,
  newId: NewId,
): EstimateContent {
  const filled: EstimateContent = {
    ...template,
    terms: template.terms ?? defaults.terms,
    taxes: template.taxes.length > 0 ? template.taxes : (defaults.taxes ?? []),
    paymentSchedule:
      template.paymentSchedule.length > 0 ? template.paymentSchedule : defaults.paymentSchedule,
  };
  return duplicateContent(filled, newId);
}

export function contentFromDefaults(defaults: EstimateDefaults, newId: NewId): EstimateContent {
  return contentFromTemplate({ ...blankContent, priceDisplay: defaults.priceDisplay }, defaults, newId);
}
