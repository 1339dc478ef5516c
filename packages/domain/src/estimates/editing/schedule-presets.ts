import type { Milestone } from '../content';
import type { NewId } from './lines';

type Step = readonly [name: string, percent: string, trigger: Milestone['trigger']];

export interface SchedulePreset {
  label: string;
  steps: readonly Step[];
}

const deposit = (percent: string): Step => ['Deposit', percent, 'on_sign'];
const balance = (percent: string): Step => ['Final balance', percent, 'on_complete'];

export const schedulePresets: readonly SchedulePreset[] = [
  { label: '30 / 70', steps: [deposit('30'), balance('70')] },
  { label: '50 / 50', steps: [deposit('50'), balance('50')] },
  { label: '30 / 40 / 30', steps: [deposit('30'), ['Progress payment', '40', 'manual'], balance('30')] },
  { label: 'All on completion', steps: [['Payment in full', '100', 'on_complete']] },
  { label: 'All on signing', steps: [['Payment in full', '100', 'on_sign']] },
];

export function presetSchedule({ steps }: SchedulePreset, newId: NewId): Milestone[] {
  return steps.map(([name, value, trigger]) => ({ id: newId(), name, type: 'percent', value, trigger }));
}

export function matchingPreset(schedule: readonly Milestone[]): SchedulePreset | undefined {
  const follows = ([, percent, trigger]: Step, index: number) => {
    const milestone = schedule[index];
    return milestone?.type === 'percent' && milestone.value === percent && milestone.trigger === trigger;
  };
  return schedulePresets.find(({ steps }) => steps.length === schedule.length && steps.every(follows));
}

/** A new milestone goes before the last, which stays the one that settles the job. */
export function withMilestoneAdded(schedule: readonly Milestone[], id: string): Milestone[] {
  const last = schedule.at(-1);
  if (!last) return [{ id, name: 'Final balance', type: 'percent', value: '100', trigger: 'on_complete' }];
  const isFirst = schedule.length === 1 && last.trigger !== 'on_sign';
  const added: Milestone = {
    id,
    name: isFirst ? 'Deposit' : 'Progress payment',
    type: last.type === 'fixed' ? 'fixed' : 'percent',
    value: null,
    trigger: isFirst ? 'on_sign' : 'manual',
  };
  return last.trigger === 'on_sign' ? [...schedule, added] : [...schedule.slice(0, -1), added, last];
}

export function withLastAsRemainder(schedule: readonly Milestone[]): Milestone[] {
  return schedule.map((milestone, index) =>
    index === schedule.length - 1 ? { ...milestone, type: 'remainder', value: null } : milestone,
  );
}
