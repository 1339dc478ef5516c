import { newCompany, preferences } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useCompany } from '@/session/company';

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
  const { name, trade, currency, timezone, logoKey } = company;
  return useForm({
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
}
