// Everything that the editor can do to a draft, as one pure reducer.
import type { Decimal } from '../../money';
import type { EstimateContent, Line, Measure, Tax } from '../content';
import {
  addLine,
  followMeasure,
  moveToList,
  removeLine,
  setHeld,
  setLineSection,
  setQuantity,
  splitOff,
  suggestTitle,
  updateLine,
} from './line-edits';
import type { Destination, LinePatch } from './line-edits';
import { patched, sectionOf } from './lines';
import type { LineList, NewId } from './lines';
import { putMeasure, removeMeasure } from './measures';
import type { Measured } from './measures';
import { withoutStrayNotes } from './new-content';
import { addOption, growTo, removeOption, updateOption } from './options';
import type { OptionPatch } from './options';
import { pick, setPickedCount, swapLevel } from './picks';
import type { EntryPick, LevelSwap } from './picks';
import { confirmSamplePrices, refreshPrices } from './refresh-prices';
import type { PriceChange } from './refresh-prices';
import { withinLimits } from './refusal';
import { moveLine, moveSection, setSection } from './sections';
import type { LineMove } from './sections';
import { setTaxes } from './taxes';

export type DetailsPatch = Partial<Omit<EstimateContent, 'options' | 'taxes' | 'measures'>>;

export type Edit =
  | { type: 'setDetails'; patch: DetailsPatch }
  | { type: 'setTaxes'; taxes: Tax[] }
  | ({ type: 'pick' } & EntryPick)
  | ({ type: 'setPickedCount'; count: Decimal } & EntryPick)
  | ({ type: 'swapLevel'; id: string } & LevelSwap)
  | { type: 'addLine'; line: Line; to: Destination }
  | { type: 'updateLine'; lineId: string; patch: LinePatch }
  | { type: 'setQuantity'; lineId: string; qty: Decimal }
  | { type: 'followMeasure'; lineId: string; measured: Measured | null }
  | { type: 'setLineSection'; lineId: string; section: string | null }
  | { type: 'moveToList'; lineId: string; list: LineList }
  | { type: 'setHeld'; lineId: string; optionId: string; held: boolean }
  | { type: 'splitOff'; lineId: string; optionId: string; id: string }
  | { type: 'removeLine'; lineId: string; allLevels?: boolean }
  | ({ type: 'moveLine' } & LineMove)
  | { type: 'renameSection'; name: string; to: string | null }
  | { type: 'moveSection'; name: string; before: string }
  | { type: 'addOption'; id: string; copyOf: string | null }
  | { type: 'growTo'; count: number }
  | { type: 'updateOption'; optionId: string; patch: OptionPatch }
  | { type: 'removeOption'; optionId: string }
  | { type: 'putMeasure'; measure: Measure }
  | { type: 'removeMeasure'; measureId: string }
  | { type: 'refreshPrices'; changes: PriceChange[] }
  | { type: 'confirmSamplePrices' }
  | { type: 'together'; edits: Edit[] };

function edited(content: EstimateContent, edit: Edit, newId: NewId): EstimateContent {
  switch (edit.type) {
    case 'setDetails':
      return patched(content, edit.patch);
    case 'setTaxes':
      return setTaxes(content, edit.taxes);
    case 'pick':
      return pick(content, edit, newId);
    case 'setPickedCount':
      return setPickedCount(content, edit, edit.count, newId);
    case 'swapLevel':
      return swapLevel(content, edit, edit.id);
    case 'addLine':
      return suggestTitle(addLine(growTo(content, 1, newId), edit.line, edit.to), edit.line.name, edit.to);
    case 'updateLine':
      return updateLine(content, edit.lineId, edit.patch);
    case 'setQuantity':
      return setQuantity(content, edit.lineId, edit.qty);
    case 'followMeasure':
      return followMeasure(content, edit.lineId, edit.measured);
    case 'setLineSection':
      return setLineSection(content, edit.lineId, edit.section);
    case 'moveToList':
      return moveToList(content, edit.lineId, edit.list);
    case 'setHeld':
      return setHeld(content, edit.lineId, edit.optionId, edit.held);
    case 'splitOff':
      return splitOff(content, edit.lineId, edit.optionId, edit.id);
    case 'removeLine':
      return removeLine(content, edit.lineId, edit.allLevels);
    case 'moveLine':
      return moveLine(content, edit);
    case 'renameSection':
      return setSection(content, (line) => sectionOf(line) === edit.name, edit.to);
    case 'moveSection':
      return moveSection(content, edit.name, edit.before);
    case 'addOption':
      return addOption(content, edit.copyOf, edit.id);
    case 'growTo':
      return growTo(content, edit.count, newId);
    case 'updateOption':
      return updateOption(content, edit.optionId, edit.patch);
    case 'removeOption':
      return removeOption(content, edit.optionId);
    case 'putMeasure':
      return putMeasure(content, edit.measure);
    case 'removeMeasure':
      return removeMeasure(content, edit.measureId);
    case 'refreshPrices':
      return refreshPrices(content, edit.changes);
    case 'confirmSamplePrices':
      return confirmSamplePrices(content);
    case 'together':
      return edit.edits.reduce((draft, next) => edited(draft, next, newId), content);
  }
}

/** Returns the same object when nothing changed. Throws `EditRefused` rather than pass a limit. */
export function applyEdit(content: EstimateContent, edit: Edit, newId: NewId): EstimateContent {
  const next = edited(content, edit, newId);
  return next === content ? content : withinLimits(withoutStrayNotes(next));
}
