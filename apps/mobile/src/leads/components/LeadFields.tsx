import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { Pills } from '@/components/Pills';
import { Stack } from '@/components/Stack';
import type { LeadForm } from '../hooks/useLeadForm';

const usualSources = ['Referral', 'Website', 'Search', 'Social media', 'Repeat client'].map((label) => ({
  value: label,
  label,
}));

export function LeadFields({ form, autoFocus }: { form: LeadForm; autoFocus?: boolean }) {
  const { control } = form;
  const source = useWatch({ control, name: 'source' });
  // The browser would offer the user's own details, and these are someone else's.
  const field = { control, autoComplete: 'off', enterKeyHint: 'next' } as const;

  return (
    <>
      <FormField
        {...field}
        name="name"
        label="Name"
        kind="name"
        required
        autoFocus={autoFocus}
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        {...field}
        name="phone"
        label="Phone"
        kind="phone"
        hint="A phone number or an email address is enough."
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        {...field}
        name="email"
        label="Email"
        kind="email"
        alsoChecks="phone"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormField
        {...field}
        name="address"
        label="Address"
        kind="name"
        onSubmitEditing={() => form.setFocus('source')}
      />
      <Stack gap="xs">
        <FormField control={control} name="source" label="Source" placeholder="How they found you" />
        <Pills
          label="Usual ways"
          wrap
          options={usualSources}
          value={source}
          onChange={(value) => form.setValue('source', value, { shouldDirty: true })}
        />
      </Stack>
    </>
  );
}
