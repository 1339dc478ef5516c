import { clientForm, type Client } from '@crm/domain/people/clients';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { addClient, changeClient } from '../hooks/save-client';

// An address is removed by emptying it.
const withBlankAddresses = clientForm.extend({
  addresses: z
    .array(z.union([z.string().regex(/^\s*$/), clientForm.shape.addresses.element]))
    .transform((all) => all.filter((address) => address.trim() !== ''))
    .pipe(clientForm.shape.addresses),
});

/** Edits the client, or adds one and opens it. */
export function ClientSheet({ client, onClose }: { client?: Client; onClose: () => void }) {
  const [asOpened] = useState(client);
  const form = useForm({
    resolver: zodResolver(withBlankAddresses),
    defaultValues: {
      name: client?.name ?? '',
      phone: client?.phone ?? '',
      email: client?.email ?? '',
      addresses: client?.addresses.length ? client.addresses : [''],
    },
  });
  const addresses = useWatch({ control: form.control, name: 'addresses' });
  const field = { control: form.control, autoComplete: 'off' } as const;

  async function save(values: z.output<typeof withBlankAddresses>) {
    if (asOpened) return changeClient(asOpened, values);
    router.push(`/clients/${await addClient(values)}`);
  }

  return (
    <FormSheet title={client ? 'Edit client' : 'New client'} form={form} onSave={save} onClose={onClose}>
      <FormField {...field} name="name" label="Name" kind="name" required />
      <FormField {...field} name="phone" label="Phone" kind="phone" />
      <FormField {...field} name="email" label="Email" kind="email" />
      {addresses.map((_, index) => (
        <FormField
          {...field}
          key={index}
          name={`addresses.${index}`}
          label={index === 0 ? 'Address' : `Address ${index + 1}`}
          kind="name"
          hint={index > 0 ? 'Leave it empty to remove it.' : undefined}
        />
      ))}
      <Button
        label="Add another address"
        icon="plus"
        variant="ghost"
        size="small"
        onPress={() => form.setValue('addresses', [...addresses, ''])}
      />
    </FormSheet>
  );
}
