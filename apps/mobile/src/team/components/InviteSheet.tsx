import { inviteInput } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { setStringAsync } from 'expo-clipboard';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { useCreateInvite } from '../hooks/useInvites';
import { RoleField } from './RoleField';

async function copyLink(url: string) {
  const copied = await setStringAsync(url).catch(() => false);
  if (copied) toast.success('Link copied');
  else toast.error('Copying didn’t work. Select the link and copy it yourself.');
}

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { data: created, variables, mutateAsync } = useCreateInvite();
  const form = useForm({
    resolver: zodResolver(inviteInput),
    defaultValues: { email: '', role: 'field' as const },
  });
  const { submit, saving, problem } = useSubmit(form, mutateAsync);

  if (created) {
    return (
      <Sheet
        title="Invitation ready"
        onClose={onClose}
        footer={<Button label="Copy link" icon="content-copy" onPress={() => copyLink(created.url)} />}
      >
        {created.canEmail ? (
          <Banner
            tone="success"
            message={`An email to ${variables.email} is queued. You can also pass the link on yourself.`}
          />
        ) : (
          <Banner
            tone="warning"
            message={`This server can’t send email, so pass this link to ${variables.email} yourself.`}
          />
        )}
        <Field
          label="Invitation link"
          hint="It works once, and isn’t shown again."
          value={created.url}
          readOnly
          selectTextOnFocus
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Invite someone"
      onClose={onClose}
      footer={<Button label="Create invitation" loading={saving} onPress={submit} />}
    >
      <FormField control={form.control} name="email" label="Email" kind="email" autoComplete="off" required />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
      {problem && <Banner tone="danger" message={problem} />}
    </Sheet>
  );
}
