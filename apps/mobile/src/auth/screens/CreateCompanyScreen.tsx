import { deviceTimeZone, timeZoneNames } from '@crm/domain/calendar';
import { newCompany } from '@crm/domain/company/records';
import { currencies } from '@crm/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { FormField } from '@/components/FormField';
import { Loading } from '@/components/Loading';
import { Segmented } from '@/components/Segmented';
import { Select } from '@/components/Select';
import { useSubmit } from '@/components/useSubmit';
import { createCompany, signOut, useSession } from '@/session/session';
import { AuthFrame } from '../components/AuthFrame';
import { TradeField } from '../components/TradeField';

const currencyOptions = currencies.map((value) => ({ value, label: value }));
const zoneOptions = timeZoneNames().map((value) => ({ value, label: value.replaceAll('_', ' ') }));

export function CreateCompanyScreen() {
  const status = useSession((session) => session.status);
  const form = useForm({
    resolver: zodResolver(newCompany),
    defaultValues: { name: '', trade: '', currency: 'USD' as const, timezone: deviceTimeZone() },
  });
  const { submit, saving, problem } = useSubmit(form, createCompany);

  if (status === 'loading') return <Loading />;
  if (status !== 'needsCompany') return <Redirect href={status === 'signedIn' ? '/' : '/sign-in'} />;

  return (
    <AuthFrame
      title="Set up your company"
      subtitle="You’ll be its owner, and can invite your team afterwards."
      below={<Button label="Sign out" variant="ghost" onPress={signOut} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Company name"
        kind="name"
        autoComplete="organization"
      />
      <Controller
        control={form.control}
        name="trade"
        render={({ field, fieldState }) => (
          <TradeField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={form.control}
        name="currency"
        render={({ field }) => (
          <FieldFrame label="Currency" hint="It locks when your first estimate is signed.">
            <Segmented
              label="Currency"
              options={currencyOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </FieldFrame>
        )}
      />
      <Controller
        control={form.control}
        name="timezone"
        render={({ field, fieldState }) => (
          <Select
            label="Time zone"
            options={zoneOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {problem && <Banner tone="danger" message={problem} />}
      <Button label="Create company" loading={saving} onPress={submit} />
    </AuthFrame>
  );
}
