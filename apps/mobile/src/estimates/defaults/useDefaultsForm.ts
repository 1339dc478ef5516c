import { preferences } from '@crm/domain/company/records';
import { scheduleShapeProblem } from '@crm/domain/estimates/blockers';
import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useCompany } from '@/session/company';

const { shape } = preferences;

const defaults = z.object({
  taxes: shape.taxes,
  // The schedule's editor shows what is wrong with it.
  paymentSchedule: shape.paymentSchedule.refine((schedule) => scheduleShapeProblem(schedule) === null),
  priceDisplay: shape.priceDisplay,
  validityDays: z.string().transform(Number).pipe(shape.validityDays),
  marginFloorPercent: f.clearable(shape.marginFloorPercent.unwrap()),
  terms: f.clearable(shape.terms.unwrap()),
  estimateMessage: f.clearable(shape.estimateMessage.unwrap()),
});

export function useDefaultsForm() {
  const company = useCompany();
  return useForm({
    resolver: zodResolver(defaults),
    defaultValues: {
      taxes: company.taxes,
      paymentSchedule: company.paymentSchedule,
      priceDisplay: company.priceDisplay,
      validityDays: String(company.validityDays),
      marginFloorPercent: company.marginFloorPercent ?? '',
      terms: company.terms ?? '',
      estimateMessage: company.estimateMessage ?? '',
    },
  });
}
