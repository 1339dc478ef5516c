import { preferences } from '@crm/domain/company/records';
import { countOf } from '@/components/count-of';

export interface StepSchedule {
  title: string;
  about: string;
  noun: string;
  /** Whether a step may come before the day that it counts from. */
  countsBack: boolean;
  rule: typeof preferences.shape.followUpDays;
  describe: (day: number) => string;
}

export const followUps: StepSchedule = {
  title: 'Estimate follow-ups',
  about: 'They go to the client until the estimate is signed or declined, or the lead is lost.',
  noun: 'follow-up',
  countsBack: false,
  rule: preferences.shape.followUpDays,
  describe: (day) => `${countOf(day, 'day')} after sending`,
};

export const reminders: StepSchedule = {
  title: 'Payment reminders',
  about: 'They go to the client while an invoice has a balance.',
  noun: 'reminder',
  countsBack: true,
  rule: preferences.shape.reminderDays,
  describe: (day) =>
    day === 0
      ? 'On the due date'
      : `${countOf(Math.abs(day), 'day')} ${day < 0 ? 'before' : 'after'} the due date`,
};
