import { acceptInviteInput } from '@crm/domain/people/members';
import { roleLabels } from '@crm/domain/permissions';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { errorMessage, isRefusal } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { useSubmit } from '@/components/useSubmit';
import { acceptInvite, useSession } from '@/session/session';
import { AccountField } from '../components/AccountField';
import { AuthFrame } from '../components/AuthFrame';
import { BackToSignIn } from '../components/BackToSignIn';
import { ServerButton } from '../components/ServerButton';
import { useInvitation } from '../hooks/account-requests';

export function AcceptInviteScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const restoring = useSession(({ status }) => status === 'loading');
  // The saved server address is not known until the session is restored.
  return restoring ? <Loading /> : <Invitation key={token} token={token} />;
}

function Invitation({ token }: { token: string }) {
  const signedInAs = useSession(({ identity }) => identity?.email);
  const { data: invitation, error, refetch } = useInvitation(token);
  const form = useForm({
    resolver: zodResolver(acceptInviteInput.omit({ inviteToken: true })),
    defaultValues: { name: '', password: '' },
  });
  const { submit, saving, problem } = useSubmit(form, async (values) => {
    await acceptInvite({ ...values, inviteToken: token });
    router.dismissTo('/');
  });

  if (!invitation && !error) return <Loading label="Opening your invitation…" />;
  if (!invitation) {
    return (
      <AuthFrame title="This invitation didn’t open" below={<BackToSignIn />}>
        <Banner tone="danger" message={errorMessage(error)} />
        {!isRefusal(error) && <Button label="Try again" onPress={refetch} />}
        <ServerButton />
      </AuthFrame>
    );
  }

  return (
    <AuthFrame
      title={`Join ${invitation.companyName}`}
      subtitle={`${invitation.email} · ${roleLabels[invitation.role]}`}
    >
      {signedInAs && !saving && (
        <Banner tone="warning" message={`Joining signs ${signedInAs} out of this device.`} />
      )}
      <AccountField control={form.control} name="name" onEnter={() => form.setFocus('password')} />
      <AccountField control={form.control} name="password" onEnter={submit} />
      {problem && <Banner tone="danger" message={problem} />}
      <Button label="Join the team" loading={saving} onPress={submit} />
    </AuthFrame>
  );
}
