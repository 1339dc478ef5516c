import type * as z from 'zod';
import { estimateContent, line } from '../content';
import type { EstimateContent, Line } from '../content';
import { EditRefused } from './refusal';

function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new EditRefused(`${result.error.issues[0]?.message}. Undo that change to go on saving.`);
}

const tidyLines = new WeakMap<Line, Line>();

function tidyLine(written: Line): Line {
  const tidy = tidyLines.get(written) ?? checked(line, written);
  tidyLines.set(written, tidy);
  return tidy;
}

/** A draft as the server will store it. Every autosave needs this, so a line is checked only when it has changed. */
export function tidyContent(content: EstimateContent): EstimateContent {
  const bareOptions = content.options.map((option) => ({ ...option, lines: [], addOns: [] }));
  const bare = checked(estimateContent, { ...content, options: bareOptions });
  const options = bare.options.map((option, index) => {
    const { lines, addOns } = content.options[index] ?? option;
    return { ...option, lines: lines.map(tidyLine), addOns: addOns.map(tidyLine) };
  });
  return { ...bare, options };
}
