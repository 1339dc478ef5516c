import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useSubmit } from '@/components/useSubmit';
import { chooseServer } from '@/session/choose-server';
import { useServerAddress } from '@/session/session';

export function ServerSheet({ onClose }: { onClose: () => void }) {
  const form = useForm({ defaultValues: { address: useServerAddress() } });
  const { submit, saving, problem } = useSubmit(form, ({ address }) => chooseServer(address).then(onClose));

  return (
    <Sheet
      title="Your company’s server"
      footer={<Button label="Connect" loading={saving} onPress={submit} />}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="address"
        label="Server address"
        kind="url"
        placeholder="https://crm.example.com"
        hint="The address that your office opens in a browser."
        error={problem}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
