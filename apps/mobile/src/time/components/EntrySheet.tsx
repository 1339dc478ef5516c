import { addDays, daysBetween } from '@crm/domain/calendar';
import type { TimeEntry } from '@crm/domain/time/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useController, useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { confirm } from '@/components/dialog';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { RefusedBanner } from '@/components/RefusedBanner';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { TimeField } from '@/components/TimeField';
import { useCompany } from '@/session/company';
import { useTeam } from '@/team/hooks/useTeam';
import { blankValues, entryForm, valuesOf } from '../entry-form';
import type { Correction, EntrySeed, EntryValues } from '../entry-form';
import { correctEntry, otherEntries, removeEntry } from '../hooks/time-actions';
import { useNames } from '../hooks/useNames';
import { JobSelect } from './JobSelect';

export function EntrySheet({ subject, onClose }: { subject: TimeEntry | EntrySeed; onClose: () => void }) {
  const { timezone } = useCompany();
  const { memberName } = useNames();
  const people = useTeam().map(({ id, name, active }) => ({
    value: id,
    label: name,
    detail: active ? undefined : 'Deactivated',
  }));
  const entry = 'id' in subject ? subject : undefined;
  const form = useForm({
    resolver: zodResolver(entryForm(entry, timezone, (memberId) => otherEntries(memberId, entry?.id))),
    defaultValues: 'id' in subject ? valuesOf(subject, timezone) : blankValues(subject),
  });
  const { control } = form;

  function moveEndAlong(from: string, to: string) {
    form.setValue('outDay', addDays(form.getValues('outDay'), daysBetween(from, to)));
  }

  async function remove(removed: TimeEntry) {
    if (!(await form.trigger('editedNote', { shouldFocus: true }))) return;
    const agreed = await confirm({
      title: 'Remove this entry?',
      message: `It leaves every total. ${memberName(removed.memberId)} still sees it, with your note.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    const note = form.getValues('editedNote').trim();
    if (agreed && (await attempt(() => removeEntry(removed, note)))) onClose();
  }

  return (
    <FormSheet
      title={entry ? `${memberName(entry.memberId)}’s time` : 'Add time'}
      form={form}
      onSave={(values) => correctEntry(entry, values)}
      onClose={onClose}
    >
      {entry && <RefusedBanner collection="timeEntries" id={entry.id} />}
      {!entry && (
        <Controller
          control={control}
          name="memberId"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <Select
              label="Person"
              required
              options={people}
              {...{ value, onChange }}
              error={error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="jobId"
        render={({ field }) => <JobSelect value={field.value} onChange={field.onChange} />}
      />
      <Moment control={control} end="in" onDayMoved={moveEndAlong} />
      <Moment control={control} end="out" optional={entry?.clockOut === null} />
      <FormField
        control={control}
        name="editedNote"
        label="Note"
        required
        multiline
        hint="Why you are making this change. They will see it."
      />
      {entry && <Button label="Remove entry" variant="dangerGhost" onPress={() => remove(entry)} />}
    </FormSheet>
  );
}

interface MomentProps {
  control: Control<EntryValues, unknown, Correction>;
  end: 'in' | 'out';
  optional?: boolean;
  onDayMoved?: (from: string, to: string) => void;
}

function Moment({ control, end, optional, onDayMoved }: MomentProps) {
  // One rule checks all four fields, and shows its error beside a time.
  const rules = { deps: ['inTime' as const, 'outTime' as const] };
  const { field: day } = useController({ control, rules, name: `${end}Day` });
  const { field: time, fieldState } = useController({ control, rules, name: `${end}Time` });
  return (
    <Row gap="md" align="flex-start">
      <DateField
        grow
        label={`Clock-${end} date`}
        value={day.value}
        onChange={(next) => {
          onDayMoved?.(day.value, next);
          day.onChange(next);
        }}
      />
      <TimeField
        grow
        label={`Clock-${end} time`}
        required={!optional}
        hint={optional ? 'Blank keeps it running' : undefined}
        value={time.value}
        error={fieldState.error?.message}
        onChange={time.onChange}
        onClear={optional ? () => time.onChange('') : undefined}
      />
    </Row>
  );
}
