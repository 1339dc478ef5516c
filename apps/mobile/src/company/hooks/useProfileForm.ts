import { newCompany, preferences } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { api } from '@/api/client';
import { changedFields } from '@/components/changed-fields';
import { applyRecord } from '@/offline/sync';
import { useCompany } from '@/session/company';
import { saveCompany } from './useSaveCompany';

const { shape } = preferences;

const profile = newCompany.extend({
  logoKey: shape.logoKey,
  phone: f.clearable(shape.phone.unwrap()),
  email: f.clearable(shape.email.unwrap()),
  address: f.clearable(shape.address.unwrap()),
  licenceNumber: f.clearable(shape.licenceNumber.unwrap()),
  taxNumber: f.clearable(shape.taxNumber.unwrap()),
});

export function useProfileForm() {
  const company = useCompany();
  const saved = useRef(company);
  const { name, trade, currency, timezone, logoKey } = company;
  const form = useForm({
    resolver: zodResolver(profile),
    defaultValues: {
      ...{ name, trade, currency, timezone, logoKey },
      phone: company.phone ?? '',
      email: company.email ?? '',
      address: company.address ?? '',
      licenceNumber: company.licenceNumber ?? '',
      taxNumber: company.taxNumber ?? '',
    },
  });

  async function save(values: z.output<typeof profile>) {
    const { currency: changed, ...patch } = changedFields(saved.current, values);
    // The server may refuse a new currency, so that change cannot wait in the outbox.
    if (changed) applyRecord('company', await api.updateCompany({ body: { currency: changed } }));
    if (Object.keys(patch).length > 0) await saveCompany(patch, 'Save the company profile');
    saved.current = { ...saved.current, ...values };
  }

  return { form, save };
}
