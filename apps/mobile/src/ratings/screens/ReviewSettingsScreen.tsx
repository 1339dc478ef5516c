import { preferences } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { SettingsForm } from '@/company/components/SettingsForm';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { SwitchRow } from '@/components/SwitchRow';
import { useCompany } from '@/session/company';

const settings = preferences
  .pick({ reviewRequests: true, reviewLinkForEveryone: true })
  .extend({ reviewUrl: f.clearable(f.webAddress) });

export function ReviewSettingsScreen() {
  const { reviewRequests, reviewUrl, reviewLinkForEveryone } = useCompany();
  const form = useForm({
    resolver: zodResolver(settings),
    defaultValues: { reviewRequests, reviewUrl: reviewUrl ?? '', reviewLinkForEveryone },
  });
  const toggle = (name: 'reviewRequests' | 'reviewLinkForEveryone', label: string, hint: string) => (
    <Controller
      control={form.control}
      name={name}
      render={({ field }) => (
        <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />
      )}
    />
  );

  return (
    <SettingsForm title="Reviews" subject="Review settings" form={form}>
      <Card>
        {toggle(
          'reviewRequests',
          'Ask for a rating',
          'One message goes to the client when a job is completed.',
        )}
      </Card>
      <Card title="Public reviews">
        <FormField
          control={form.control}
          name="reviewUrl"
          kind="url"
          label="Review link"
          placeholder="https://"
          hint="Shown after 4 or 5 stars. A rating of 1 to 3 stays private and alerts the owner."
        />
        <Banner message="Some review sites forbid asking only happy clients. If yours does, show the link to everyone." />
        {toggle(
          'reviewLinkForEveryone',
          'Show the review link to everyone',
          'The owner is still alerted to low ratings.',
        )}
      </Card>
    </SettingsForm>
  );
}
