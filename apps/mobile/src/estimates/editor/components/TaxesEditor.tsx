import { taxes as taxList } from '@crm/domain/estimates/content';
import type { Tax } from '@crm/domain/estimates/content';
import * as f from '@crm/domain/fields';
import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DecimalField } from '@/components/DecimalField';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';

const GST = { name: 'GST', ratePercent: '5' };
const canadianTaxes: Tax[][] = [
  [GST],
  [{ name: 'HST', ratePercent: '13' }],
  [GST, { name: 'PST', ratePercent: '7' }],
  [GST, { name: 'QST', ratePercent: '9.975' }],
];

export const describeTaxes = (taxes: readonly Tax[]): string =>
  taxes.map(({ name, ratePercent }) => `${name} ${ratePercent}%`).join(' + ');

interface TaxesEditorProps {
  value: Tax[];
  /** Always gets a list that can be saved. */
  onChange: (taxes: Tax[], typingIn?: string) => void;
}

/** With no taxes it shows one blank row, so that typing a rate is all it takes to charge one. */
export function TaxesEditor({ value, onChange }: TaxesEditorProps) {
  const { currency } = useCompany();
  const names = currency === 'CAD' ? ['GST', 'PST', 'Other tax'] : ['Sales tax', 'Local tax', 'Other tax'];
  const unused: Tax = {
    name: names.find((name) => value.every((tax) => tax.name !== name)) ?? '',
    ratePercent: '0',
  };
  const rows = value.length > 0 ? value : [unused];

  return (
    <Stack>
      {currency === 'CAD' && value.length === 0 && (
        <Row wrap gap="xs">
          {canadianTaxes.map((taxes) => (
            <Pill key={describeTaxes(taxes)} label={describeTaxes(taxes)} onPress={() => onChange(taxes)} />
          ))}
        </Row>
      )}
      {rows.map((tax, index) => (
        <TaxRow
          key={index}
          rows={rows}
          index={index}
          tax={tax}
          onChange={onChange}
          onRemove={value.length > 0 ? () => onChange(value.filter((other) => other !== tax)) : undefined}
        />
      ))}
      {value.length > 0 && value.length < limits.taxes && (
        <Button
          variant="ghost"
          icon="plus"
          label="Add another tax"
          onPress={() => onChange([...value, unused])}
        />
      )}
    </Stack>
  );
}

interface TaxRowProps extends Pick<TaxesEditorProps, 'onChange'> {
  rows: Tax[];
  index: number;
  tax: Tax;
  onRemove?: () => void;
}

function TaxRow({ rows, index, tax, onChange, onRemove }: TaxRowProps) {
  const styles = useStyles();
  // The typed name stands in for the saved one until something else changes that.
  const [typed, setTyped] = useState<{ text: string; over: string; problem?: string } | null>(null);
  const [clearedRate, setClearedRate] = useState(true);
  const draft = typed?.over === tax.name ? typed : null;
  const withTax = (patch: Partial<Tax>) => rows.map((row) => (row === tax ? { ...row, ...patch } : row));
  const ordinal = index === 0 ? 'Tax' : `Tax ${index + 1}`;

  function rename(text: string) {
    const { data, error } = taxList.safeParse(withTax({ name: text }));
    setTyped({ text, over: data ? text.trim() : tax.name, problem: error?.issues[0]?.message });
    if (data) onChange(data, `tax name ${index}`);
  }

  return (
    <Row align="flex-start">
      <Field
        grow
        label={`${ordinal} name`}
        maxLength={limits.nameLength}
        value={draft?.text ?? tax.name}
        error={draft?.problem}
        onChangeText={rename}
      />
      <DecimalField
        label={`${ordinal} rate`}
        suffix="%"
        placeholder="0"
        schema={f.percent}
        style={styles.rate}
        value={clearedRate && tax.ratePercent === '0' ? null : tax.ratePercent}
        onChange={(rate) => {
          setClearedRate(rate === null);
          onChange(withTax({ ratePercent: rate ?? '0' }), `tax rate ${index}`);
        }}
      />
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${tax.name}`}
          color="muted"
          style={styles.remove}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({ rate: { width: 104 }, remove: { marginTop: space.xl } }));
