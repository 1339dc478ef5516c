import { sendBlockers } from '@crm/domain/estimates/blockers';
import type { Discount } from '@crm/domain/estimates/content';
import type { Edit } from '@crm/domain/estimates/editing/edits';
import { optionName } from '@crm/domain/estimates/warnings';
import * as f from '@crm/domain/fields';
import type { Decimal } from '@crm/domain/money';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DecimalField } from '@/components/DecimalField';
import { MoneyField } from '@/components/MoneyField';
import { Segmented } from '@/components/Segmented';
import { useCompany, useToday } from '@/session/company';
import { OptionTotals } from '../components/OptionTotals';
import { ScheduleEditor } from '../components/ScheduleEditor';
import { describeTaxes, TaxesEditor } from '../components/TaxesEditor';
import type { SheetProps } from '../editing';
import { pricingOf } from '../option-pricing';
import { DoneSheet } from './DoneSheet';
import { MakeDefault } from './MakeDefault';

const discountTypes = [
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Amount' },
] as const;

export function DiscountSheet({ content, dispatch, option, onClose }: SheetProps) {
  const { options } = content;
  const { discount } = option;
  const [type, setType] = useState<Discount['type']>(discount?.type ?? 'percent');
  const blocker = sendBlockers(content, useToday()).find(
    ({ place, optionId }) => place === 'discount' && optionId === option.id,
  );
  const giving = (optionId: string, given: Discount | null): Edit => ({
    type: 'updateOption',
    optionId,
    patch: { discount: given },
  });
  const differsElsewhere = options.some(
    (other) => other.discount?.type !== discount?.type || other.discount?.value !== discount?.value,
  );
  const field = {
    autoFocus: true,
    value: discount?.value,
    error: blocker?.message,
    onChange: (value: Decimal | null) =>
      dispatch(giving(option.id, value === null ? null : { type, value }), `${option.id} discount`),
  };

  return (
    <DoneSheet
      title={options.length > 1 ? `Discount on ${optionName(option, options.indexOf(option))}` : 'Discount'}
      onClose={onClose}
    >
      <Segmented
        label="Kind of discount"
        options={discountTypes}
        value={type}
        onChange={(chosen) => {
          setType(chosen);
          if (chosen !== type) dispatch(giving(option.id, null));
        }}
      />
      {type === 'percent' ? (
        <DecimalField {...field} label="Percent off" suffix="%" schema={f.percent} />
      ) : (
        <MoneyField {...field} label="Amount off" schema={f.amount} />
      )}
      {discount && differsElsewhere && (
        <Button
          size="small"
          variant="soft"
          label="Give every option this discount"
          onPress={() => dispatch({ type: 'together', edits: options.map(({ id }) => giving(id, discount)) })}
        />
      )}
      <OptionTotals content={content} />
    </DoneSheet>
  );
}

export function TaxesSheet({ content, dispatch, onClose }: SheetProps) {
  const { taxes } = content;
  const usual = useCompany().taxes;
  return (
    <DoneSheet title="Taxes" onClose={onClose}>
      <TaxesEditor
        value={taxes}
        onChange={(next, typingIn) => dispatch({ type: 'setTaxes', taxes: next }, typingIn)}
      />
      {(usual === null || describeTaxes(usual) !== describeTaxes(taxes)) && (
        <MakeDefault settings={{ taxes }} label={taxes.length === 0 ? 'We never charge tax' : undefined} />
      )}
      <OptionTotals content={content} />
    </DoneSheet>
  );
}

export function ScheduleSheet({ content, dispatch, onClose }: SheetProps) {
  const { options, taxes } = content;
  return (
    <DoneSheet tall title="Payment schedule" onClose={onClose}>
      <ScheduleEditor
        value={content.paymentSchedule}
        options={options.map((option, index) => ({
          name: options.length > 1 ? optionName(option, index) : 'Bills',
          pricing: pricingOf(option, taxes),
        }))}
        problem={sendBlockers(content, useToday()).find(({ place }) => place === 'schedule')}
        onChange={(paymentSchedule, typingIn) =>
          dispatch({ type: 'setDetails', patch: { paymentSchedule } }, typingIn)
        }
      />
    </DoneSheet>
  );
}
