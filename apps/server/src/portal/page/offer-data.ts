// What the estimate's components draw from. An open estimate's page carries it for the script.
import type { PortalData } from '@crm/contract/areas/portal';
import { CONSENT_WORDING } from '@crm/domain/estimates/records';
import { tileLook } from '@crm/domain/pricebook/look';
import { glyphPath } from '../../media/glyph-paths';

export interface OfferData extends PortalData {
  /** Each line's tint, by its id. */
  tints: Record<string, string>;
  /** Path data by glyph name. */
  glyphs: Record<string, string>;
  consentWording: string;
  /** Staff are looking: nothing counts as a view, and nothing can be signed. */
  isPreview: boolean;
  pdfUrl: string;
}

export function offerData(data: PortalData, page: Pick<OfferData, 'isPreview' | 'pdfUrl'>): OfferData {
  const lines = data.options.flatMap((option) => [...option.lines, ...option.addOns]);
  return {
    ...data,
    ...page,
    tints: Object.fromEntries(lines.map((line) => [line.id, tileLook(line).tint.name])),
    glyphs: Object.fromEntries(lines.map(({ icon }) => [icon, glyphPath(icon)])),
    consentWording: CONSENT_WORDING,
  };
}
