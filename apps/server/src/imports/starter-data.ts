// The starter pricebooks. Their parts name one another by key; ids are made when one is installed.
import { fold } from '@crm/domain/pricebook/words';
import * as z from 'zod';
import cleaning from './starters/cleaning.json' with { type: 'json' };
import electrical from './starters/electrical.json' with { type: 'json' };
import general from './starters/general.json' with { type: 'json' };
import handyperson from './starters/handyperson.json' with { type: 'json' };
import hvac from './starters/hvac.json' with { type: 'json' };
import landscaping from './starters/landscaping.json' with { type: 'json' };
import painting from './starters/painting.json' with { type: 'json' };
import plumbing from './starters/plumbing.json' with { type: 'json' };
import remodeling from './starters/remodeling.json' with { type: 'json' };
import roofing from './starters/roofing.json' with { type: 'json' };

const text = z.string();
const tile = z.object({ key: text, name: text, category: text, icon: text, description: text });

/** By key. One of a level set is the default quantity of its items. */
const quantities = z.record(text, text);

const starter = z.object({
  id: text,
  trade: text,
  icon: text,
  summary: text,
  /** Beginnings of the words by which a company names this trade. */
  keywords: z.array(text),
  items: z.array(
    tile.extend({ unit: text, price: text, cost: text, defaultQty: text, addOns: z.array(text).default([]) }),
  ),
  levelSets: z.array(tile.extend({ levels: z.array(text) })),
  kits: z.array(tile.extend({ parts: quantities })),
  template: z.object({
    name: text,
    optionDescriptions: z.array(text),
    lines: quantities,
    addOns: z.array(text),
  }),
});
export type Starter = z.infer<typeof starter>;

const specialists = [
  plumbing,
  hvac,
  electrical,
  painting,
  landscaping,
  roofing,
  remodeling,
  cleaning,
  handyperson,
];

export const starters: Starter[] = [...specialists, general].map((data) => starter.parse(data));

/** A company's trade is free text. The first trade that it names wins, and "Roofing contractor" is a roofer. */
export function starterForTrade(trade: string): Starter | undefined {
  const words = ` ${fold(trade).replace(/[^a-z/]+/g, ' ')}`;
  const named = starters.flatMap((candidate) =>
    candidate.keywords
      .map((keyword) => ({ candidate, at: words.indexOf(` ${keyword}`) }))
      .filter(({ at }) => at >= 0),
  );
  const isGeneral = ({ candidate }: (typeof named)[number]) => Number(candidate.id === general.id);
  return named.sort((a, b) => isGeneral(a) - isGeneral(b) || a.at - b.at)[0]?.candidate;
}
