import { firstChoice, priceChoice } from '@crm/domain/estimates/client-choice';
import type { PricedChoice } from '@crm/domain/estimates/client-choice';
import type { ClientOption, ClientView } from '@crm/domain/estimates/client-view';
import type { Estimate } from '@crm/domain/estimates/records';
import { create } from 'zustand';

export interface Choice {
  option: ClientOption;
  addOnIds: string[];
  pricing: PricedChoice;
  chooseOption: (optionId: string) => void;
  tick: (addOnId: string, ticked: boolean) => void;
}

interface Picked {
  optionId: string | null;
  ticked: string[];
}

const NOTHING_YET: Picked = { optionId: null, ticked: [] };

/** By estimate, so that what a client picked outlasts a stray press of Back. */
const usePicks = create<Record<string, Picked | undefined>>(() => ({}));

/** The option and add-ons being chosen, or those that were signed. A tick survives a change of option. */
export function useChoice(view: ClientView, estimate: Estimate): Choice | null {
  const picked = usePicks((picks) => picks[estimate.id]) ?? NOTHING_YET;
  const { chosenOptionId, chosenAddOnIds } = estimate;
  const { optionId, ticked } = chosenOptionId ? { optionId: chosenOptionId, ticked: chosenAddOnIds } : picked;
  const option = view.options.find(({ id }) => id === optionId) ?? firstChoice(view.options);
  if (!option) return null;

  const addOnIds = option.addOns.map(({ id }) => id).filter((id) => ticked.includes(id));
  const change = (patch: Partial<Picked>) => usePicks.setState({ [estimate.id]: { ...picked, ...patch } });
  return {
    option,
    addOnIds,
    pricing: priceChoice(view, option, addOnIds),
    chooseOption: (id) => change({ optionId: id }),
    tick: (id, on) => change({ ticked: on ? [...ticked, id] : ticked.filter((other) => other !== id) }),
  };
}
