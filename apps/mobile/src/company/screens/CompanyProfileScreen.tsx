import { timeZoneNames } from '@crm/domain/calendar';
import { currencies } from '@crm/domain/money';
import { Controller } from 'react-hook-form';
import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { useCan } from '@/authorization/useCan';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/FieldFrame';
import { FormField } from '@/components/FormField';
import { Segmented } from '@/components/Segmented';
import { Select } from '@/components/Select';
import { LogoField } from '../components/LogoField';
import { SettingsForm } from '../components/SettingsForm';
import { useProfileForm } from '../hooks/useProfileForm';

const currencyChoices = currencies.map((code) => ({ value: code, label: code }));
const zoneChoices = timeZoneNames().map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

export function CompanyProfileScreen() {
  const form = useProfileForm();
  const { control } = form;
  const isOwner = useCan('billing');
  const online = useOnline();
  const currencyRule = online
    ? 'It locks at your first signed estimate, and can’t change while a sent estimate is open.'
    : NEEDS_CONNECTION;

  return (
    <SettingsForm title="Company profile" form={form}>
      <Card title="Your business">
        <Controller
          control={control}
          name="logoKey"
          render={({ field }) => <LogoField value={field.value} onChange={field.onChange} />}
        />
        <FormField control={control} name="name" label="Company name" kind="name" required />
        <FormField control={control} name="trade" label="Trade" required />
        <FormField control={control} name="licenceNumber" label="Licence number" kind="code" />
        <FormField control={control} name="taxNumber" label="Tax number" kind="code" />
      </Card>
      <Card title="How clients reach you">
        <FormField control={control} name="phone" label="Phone" kind="phone" />
        <FormField control={control} name="email" label="Email" kind="email" />
        <FormField control={control} name="address" label="Address" multiline />
      </Card>
      <Card title="Region">
        <Controller
          control={control}
          name="timezone"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <Select
              label="Time zone"
              hint="Expiry dates, due dates and reminders follow it."
              options={zoneChoices}
              error={error?.message}
              {...{ value, onChange }}
            />
          )}
        />
        <Controller
          control={control}
          name="currency"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <FieldFrame
              label="Currency"
              hint={isOwner ? currencyRule : 'Only the owner can change it.'}
              error={error?.message}
            >
              <Segmented
                label="Currency"
                options={currencyChoices}
                disabled={!isOwner || !online}
                {...{ value, onChange }}
              />
            </FieldFrame>
          )}
        />
      </Card>
    </SettingsForm>
  );
}
