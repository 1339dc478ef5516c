import { endpoints } from '@crm/contract/areas/estimates';
import { CONSENT_WORDING, drawing } from '@crm/domain/estimates/records';
import { formatMoney, isPositive } from '@crm/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import * as z from 'zod';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FieldFrame } from '@/components/FieldFrame';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSubmit } from '@/components/useSubmit';
import { confirmDiscard } from '@/components/useUnsavedGuard';
import { makeStyles } from '@/theme/makeStyles';
import type { useAcceptance } from '../hooks/useAcceptance';
import type { Choice } from '../hooks/useChoice';
import { PAD, SignaturePad } from './SignaturePad';

const signature = z
  .object({
    name: endpoints.acceptEstimate.body.shape.name,
    strokes: drawing.shape.strokes,
    adoptsName: z.boolean(),
    consent: z.boolean().refine((agreed) => agreed, 'Tick the box to agree before you sign'),
  })
  .refine(({ strokes, adoptsName }) => adoptsName || strokes.some((stroke) => stroke.length > 1), {
    path: ['strokes'],
    error: 'Draw your signature, or use your typed name',
  });

interface SignSheetProps {
  choice: Choice;
  terms: string | null;
  acceptance: ReturnType<typeof useAcceptance>;
  onClose: () => void;
}

export function SignSheet({ choice, terms, acceptance: { accept, obstacle }, onClose }: SignSheetProps) {
  const styles = useStyles();
  const [isDrawing, setDrawing] = useState(false);
  const form = useForm({
    resolver: zodResolver(signature),
    defaultValues: { name: '', strokes: [], adoptsName: false, consent: false },
  });
  const { control } = form;
  const [typedName, adoptsName] = useWatch({ control, name: ['name', 'adoptsName'] });
  const { submit, saving, unsaved, problem } = useSubmit(
    form,
    ({ name, strokes, consent, adoptsName: adopts }) =>
      accept(choice, { method: 'in_person', name, consent, drawing: adopts ? null : { ...PAD, strokes } }),
  );
  const { option, addOnIds, pricing } = choice;
  const chosen = [
    option.label,
    ...option.addOns.filter(({ id }) => addOnIds.includes(id)).map(({ name }) => name),
  ];
  const refusal = obstacle ?? problem;

  return (
    <Sheet
      scroll={false}
      title="Review and sign"
      onClose={async () => (!unsaved || (await confirmDiscard())) && onClose()}
      footer={
        <>
          {refusal ? <Banner tone="danger" message={refusal} /> : null}
          <Button
            label={`Sign for ${formatMoney(pricing.total)}`}
            disabled={obstacle !== null}
            loading={saving}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollView
        scrollEnabled={!isDrawing}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Card selected style={styles.summary}>
          {chosen.some(Boolean) && <Text variant="strong">{chosen.filter(Boolean).join(' + ')}</Text>}
          <Text variant="total" color="brandText">
            {formatMoney(pricing.total)}
          </Text>
          {isPositive(pricing.dueOnSigning) && (
            <Text color="muted">{formatMoney(pricing.dueOnSigning)} is due on signing</Text>
          )}
        </Card>
        <FormField
          control={control}
          name="name"
          kind="name"
          label="Your full name"
          autoComplete="off"
          required
        />
        <Controller
          control={control}
          name="strokes"
          render={({ field, fieldState }) => (
            <FieldFrame label="Signature" error={adoptsName ? undefined : fieldState.error?.message}>
              {adoptsName ? (
                <Text variant="hero" align="center" style={styles.adopted}>
                  {typedName || ' '}
                </Text>
              ) : (
                <SignaturePad strokes={field.value} onChange={field.onChange} onDrawing={setDrawing} />
              )}
              <Row wrap justify="space-between">
                <Checkbox
                  label="Use my typed name instead"
                  value={adoptsName}
                  onChange={(adopts) => form.setValue('adoptsName', adopts)}
                />
                {!adoptsName && field.value.length > 0 && (
                  <Button size="small" variant="ghost" label="Clear" onPress={() => field.onChange([])} />
                )}
              </Row>
            </FieldFrame>
          )}
        />
        <Controller
          control={control}
          name="consent"
          render={({ field, fieldState }) => (
            <FieldFrame hideLabel label="Consent" error={fieldState.error?.message}>
              <Checkbox label={CONSENT_WORDING} value={field.value} onChange={field.onChange} />
            </FieldFrame>
          )}
        />
        {terms ? (
          <Card title="Terms">
            <Text color="muted">{terms}</Text>
          </Card>
        ) : null}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  summary: { gap: space.xs, backgroundColor: colors.brandSoft },
  adopted: {
    padding: space.xxl,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
    fontStyle: 'italic',
  },
}));
