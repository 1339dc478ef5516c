import { addDays, instantAt } from '@crm/domain/calendar';
import { visitForm, wallSpanFrom, wallSpanOf } from '@crm/domain/visits/form';
import type { VisitDetails, VisitFormValues, WallSpan } from '@crm/domain/visits/form';
import { visitKindLabels, visitKinds } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { USUAL_START } from '@crm/domain/visits/times';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { Segmented } from '@/components/Segmented';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { useRecord } from '@/offline/records';
import { useCompany, useToday } from '@/session/company';
import { useSubjectChoices } from '../hooks/useSubjectChoices';
import { bookVisit, changeVisit } from '../hooks/visit-actions';
import { CrewField } from './CrewField';
import { VisitTimeFields } from './VisitTimeFields';

const kinds = visitKinds.map((value) => ({ value, label: visitKindLabels[value] }));

interface VisitFormSheetProps {
  /** The visit to change. Without one, a new visit starts from `preset`. */
  visit?: Visit;
  preset?: Partial<VisitFormValues>;
  onClose: () => void;
}

function valuesOf(visit: Visit, zone: string): VisitFormValues {
  const { jobId, leadId, kind, memberIds } = visit;
  return { subjectId: jobId ?? leadId ?? '', kind, memberIds, ...wallSpanOf(visit, zone) };
}

export function VisitFormSheet({ visit, preset, onClose }: VisitFormSheetProps) {
  const [asOpened] = useState(visit);
  const { timezone } = useCompany();
  const tomorrow = wallSpanFrom(addDays(useToday(), 1), USUAL_START);
  const defaultValues: VisitFormValues = asOpened
    ? valuesOf(asOpened, timezone)
    : { subjectId: '', kind: 'work', memberIds: [], ...tomorrow, ...preset };
  const form = useForm({ resolver: zodResolver(visitForm(timezone, asOpened)), defaultValues });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const { subjectId, kind, memberIds, ...span } = useWatch({ control: form.control, compute: (all) => all });
  const isForLead = Boolean(useRecord('leads', subjectId));
  const choices = useSubjectChoices();
  const edit = { shouldDirty: true, shouldValidate: isSubmitted };

  function setSpan(next: WallSpan) {
    for (const name of ['startDay', 'startClock', 'endDay', 'endClock'] as const)
      form.setValue(name, next[name], { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  function save({ subjectId: id, ...details }: VisitDetails) {
    if (asOpened) return changeVisit(asOpened, details);
    return isForLead
      ? bookVisit({ jobId: null, leadId: id }, { ...details, kind: 'site_visit' })
      : bookVisit({ jobId: id, leadId: null }, details);
  }

  return (
    <FormSheet
      title={asOpened ? 'Edit visit' : isForLead ? 'New site visit' : 'New visit'}
      form={form}
      submitLabel={asOpened ? 'Save' : 'Book visit'}
      onSave={save}
      onClose={onClose}
    >
      {!defaultValues.subjectId && (
        <Select
          required
          label="Job or lead"
          options={choices}
          value={subjectId}
          hint={choices.length === 0 ? 'There is no open lead or job yet. Add a lead first.' : undefined}
          error={errors.subjectId?.message}
          onChange={(id) => form.setValue('subjectId', id, edit)}
        />
      )}
      {subjectId && !isForLead ? (
        <Segmented
          label="Kind of visit"
          options={kinds}
          value={kind}
          onChange={(next) => form.setValue('kind', next, edit)}
        />
      ) : null}
      <VisitTimeFields span={span} errors={errors} onChange={setSpan} />
      <CrewField
        value={memberIds}
        error={errors.memberIds?.message}
        visitId={asOpened?.id}
        span={{
          start: instantAt(span.startDay, span.startClock, timezone).toISOString(),
          end: instantAt(span.endDay, span.endClock, timezone).toISOString(),
        }}
        onChange={(next) => form.setValue('memberIds', next, edit)}
      />
      <Text variant="caption" color="muted">
        The client is told of an upcoming visit’s time, two minutes after its last change.
      </Text>
    </FormSheet>
  );
}
