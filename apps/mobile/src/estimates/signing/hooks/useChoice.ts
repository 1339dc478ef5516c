import { firstChoice, priceChoice } from '@crm/domain/estimates/client-choice';
import type { PricedChoice } from '@crm/domain/estimates/client-choice';
import type { ClientOption, ClientView } from '@crm/domain/estimates/client-view';
import { useState } from 'react';

export interface Choice {
  option: ClientOption;
  addOnIds: string[];
  pricing: PricedChoice;
  chooseOption: (optionId: string) => void;
  tick: (addOnId: string, ticked: boolean) => void;
}

interface Signed {
  chosenOptionId: string | null;
  chosenAddOnIds: string[];
}

/** The option and add-ons being chosen, or those that were signed. A tick survives a change of option. */
export function useChoice(view: ClientView, { chosenOptionId, chosenAddOnIds }: Signed): Choice | null {
  const [optionId, chooseOption] = useState<string | null>(null);
  const [ticked, setTicked] = useState<string[]>([]);
  const option =
    view.options.find(({ id }) => id === (chosenOptionId ?? optionId)) ?? firstChoice(view.options);
  if (!option) return null;

  const wanted = chosenOptionId ? chosenAddOnIds : ticked;
  const addOnIds = option.addOns.map(({ id }) => id).filter((id) => wanted.includes(id));
  return {
    option,
    addOnIds,
    pricing: priceChoice(view, option, addOnIds),
    chooseOption,
    tick: (id, on) => setTicked((before) => [...before.filter((other) => other !== id), ...(on ? [id] : [])]),
  };
}
