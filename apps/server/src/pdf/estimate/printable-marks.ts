import type { ClientPhoto } from '@crm/domain/estimates/client-view';
import { isInTextFont } from '../fonts';

/** Marks are drawn in one font. A label that needs another becomes a number, and moves to the caption. */
export function withPrintableMarks({ marks, caption }: ClientPhoto): Pick<ClientPhoto, 'marks' | 'caption'> {
  const moved: string[] = [];
  const printable = marks.map((mark) => {
    if (!('text' in mark) || isInTextFont(mark.text)) return mark;
    const text = String(moved.length + 1);
    moved.push(`${text}: ${mark.text}`);
    return { ...mark, text };
  });
  return { marks: printable, caption: [caption, ...moved].filter(Boolean).join('\n') };
}
