import { whyNotSendable } from '@crm/domain/change-orders/pricing';
import { changeOrderContent, changeOrderName } from '@crm/domain/change-orders/records';
import type { ChangeOrder } from '@crm/domain/change-orders/records';
import type { Job } from '@crm/domain/jobs/records';
import { ZERO } from '@crm/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useOnline } from '@/api/connection';
import { attempt } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialog';
import { FormField } from '@/components/FormField';
import { goBack } from '@/components/go-back';
import { IconButton } from '@/components/IconButton';
import { OfflineNote } from '@/components/OfflineNote';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSubmit } from '@/components/useSubmit';
import { useUnsavedGuard } from '@/components/useUnsavedGuard';
import { LineListEditor } from '@/estimates/editor/components/LineListEditor';
import { deleteChangeOrder, saveChangeOrder, sendChangeOrder } from '../hooks/change-order-actions';
import { PriceCard } from './PriceCard';

const draftForm = changeOrderContent.extend({
  daysAdded: z
    .string()
    .transform((typed) => Number(typed.replace('−', '-')))
    .pipe(changeOrderContent.shape.daysAdded),
});

interface DraftEditorProps {
  id: string;
  job: Job;
  /** Undefined until the first save. */
  order: ChangeOrder | undefined;
}

export function DraftEditor({ id, job, order }: DraftEditorProps) {
  const online = useOnline();
  const form = useForm({
    resolver: zodResolver(draftForm),
    defaultValues: {
      description: order?.description ?? '',
      lines: order?.lines ?? [],
      daysAdded: String(order?.daysAdded ?? 0),
    },
  });
  const lines = useWatch({ control: form.control, name: 'lines' });
  const { errors } = useFormState({ control: form.control });
  const backTo = `/jobs/${job.id}?tab=changes` as const;

  const keep = useSubmit(form, async (content) => {
    await saveChangeOrder(job, id, content);
    leave();
  });
  const send = useSubmit(form, async (content) => {
    const problem = whyNotSendable(content, job.contractValue ?? ZERO);
    if (problem) return form.setError(problem.field, { message: problem.message });
    await saveChangeOrder(job, id, content);
    await sendChangeOrder(id);
  });
  const release = useUnsavedGuard(keep.unsaved);

  function leave() {
    release();
    goBack(backTo);
  }

  async function remove() {
    if (!(await confirm({ title: 'Delete this draft?', confirmLabel: 'Delete draft', destructive: true })))
      return;
    if (await attempt(() => deleteChangeOrder(job, id), 'Draft deleted')) leave();
  }

  return (
    <Screen
      title={changeOrderName({ number: order?.number ?? null })}
      subtitle={job.title}
      backTo={backTo}
      actions={order && <IconButton icon="trash-can-outline" label="Delete draft" onPress={remove} />}
      footer={
        <>
          {keep.problem && <Banner tone="danger" message={keep.problem} />}
          <OfflineNote message="Sending needs a connection. The draft saves on this device." />
          <Row wrap>
            <Button label="Save draft" variant="secondary" disabled={keep.saving} onPress={keep.submit} />
            <Button
              grow
              label="Send for approval"
              disabled={!online}
              loading={send.saving}
              onPress={send.submit}
            />
          </Row>
        </>
      }
    >
      <Card>
        <FormField control={form.control} name="description" label="What changes" required multiline />
        <FormField
          control={form.control}
          name="daysAdded"
          kind="decimal"
          signed
          label="Days added"
          hint="Negative if the job gets shorter. No visit moves."
        />
      </Card>
      <Section title="Lines">
        <LineListEditor
          lines={lines}
          taxes={job.taxes ?? []}
          onChange={(next) => form.setValue('lines', next, { shouldDirty: true, shouldValidate: true })}
        />
        {errors.lines && (
          <Banner
            tone="danger"
            message={errors.lines.message ?? 'One of the lines is not valid. Open it to check.'}
          />
        )}
        <Text variant="caption" color="muted">
          To take work out, give its line a negative price.
        </Text>
      </Section>
      <PriceCard lines={lines} job={job} />
    </Screen>
  );
}
