import { signInInput } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useOnline } from '@/api/connection';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSubmit } from '@/components/useSubmit';
import { canChooseServer, CONNECT_TO_SIGN_IN, signIn, useServerAddress, useSession } from '@/session/session';
import { AccountField } from '../components/AccountField';
import { AuthFrame } from '../components/AuthFrame';
import { ServerButton } from '../components/ServerButton';
import { useSignUpPolicy } from '../hooks/account-requests';

export function SignInScreen() {
  const notice = useSession((session) => session.notice);
  const address = useServerAddress();
  const hasServer = !canChooseServer || address !== '';
  const online = useOnline();
  const policy = useSignUpPolicy(hasServer);
  const form = useForm({ resolver: zodResolver(signInInput), defaultValues: { email: '', password: '' } });
  const { submit, saving, problem } = useSubmit(form, signIn);

  if (!hasServer) {
    return (
      <AuthFrame title="Contractor CRM" subtitle="Estimates, jobs and payments for the trades.">
        <Text color="muted">Your company runs its own server. Enter its address once to sign in.</Text>
        <ServerButton />
      </AuthFrame>
    );
  }

  return (
    <AuthFrame
      title="Contractor CRM"
      subtitle="Estimates, jobs and payments for the trades."
      below={
        <>
          {policy.data?.open && (
            <Button label="Create an account" variant="secondary" onPress={() => router.push('/sign-up')} />
          )}
          {policy.data?.open === false && (
            <Text color="muted" align="center">
              New here? Ask your company’s owner for an invitation.
            </Text>
          )}
          <ServerButton />
        </>
      }
    >
      {notice && <Banner message={notice} />}
      {policy.data?.hasCompany === false && (
        <Banner
          tone="success"
          icon="hand-wave-outline"
          message="This server is new. Create an account to set up your company."
        />
      )}
      <AccountField control={form.control} name="email" onEnter={() => form.setFocus('password')} />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={CONNECT_TO_SIGN_IN}
          message="The server isn’t answering."
        >
          <Button
            label="Try again"
            variant="secondary"
            size="small"
            loading={policy.isFetching}
            onPress={policy.refetch}
          />
        </Banner>
      )}
      {online && problem && problem !== CONNECT_TO_SIGN_IN && <Banner tone="danger" message={problem} />}
      <Stack gap="xs">
        <Button label="Sign in" loading={saving} disabled={!online} onPress={submit} />
        <Button
          label="Forgot password?"
          variant="ghost"
          size="small"
          onPress={() => router.push('/forgot-password')}
        />
      </Stack>
    </AuthFrame>
  );
}
