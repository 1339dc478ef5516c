import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Segmented } from '@/components/Segmented';
import type { StepSchedule } from '../step-schedules';

const sides = [
  { value: 'before', label: 'Before it is due' },
  { value: 'after', label: 'After it is due' },
] as const;

interface StepSheetProps {
  schedule: StepSchedule;
  day?: number;
  onSave: (day: number) => Promise<unknown>;
  onClose: () => void;
}

export function StepSheet({ schedule: { noun, countsBack, rule }, day, onSave, onClose }: StepSheetProps) {
  const step = z.object({
    days: z
      .string()
      .trim()
      .regex(/^\d+$/, 'Enter a whole number of days')
      .transform(Number)
      .pipe(rule.element),
    side: z.enum(['before', 'after']),
  });
  const form = useForm<z.input<typeof step>, unknown, z.output<typeof step>>({
    resolver: zodResolver(step),
    defaultValues: {
      days: day === undefined ? '' : String(Math.abs(day)),
      side: (day ?? 0) < 0 ? 'before' : 'after',
    },
  });

  return (
    <FormSheet
      title={`When is this ${noun} sent?`}
      form={form}
      onSave={({ days, side }) => onSave(side === 'before' ? 0 - days : days)}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="days"
        label={countsBack ? 'Days' : 'Days after sending'}
        hint={countsBack ? '0 is the due date itself.' : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      {countsBack && (
        <Controller
          control={form.control}
          name="side"
          render={({ field }) => (
            <Segmented label="When" options={sides} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </FormSheet>
  );
}
