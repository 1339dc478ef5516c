import { resetPasswordInput } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { toast } from '@/components/toast';
import { useSubmit } from '@/components/useSubmit';
import { AccountField } from '../components/AccountField';
import { AuthFrame } from '../components/AuthFrame';
import { BackToSignIn } from '../components/BackToSignIn';
import { useResetPassword } from '../hooks/account-requests';

const passwordOnly = resetPasswordInput.pick({ password: true });

export function ResetPasswordScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { mutateAsync } = useResetPassword();
  const form = useForm({ resolver: zodResolver(passwordOnly), defaultValues: { password: '' } });
  const { submit, saving, problem } = useSubmit(form, async ({ password }) => {
    await mutateAsync({ resetToken: token, password });
    toast.success('Password changed');
    router.dismissTo('/sign-in');
  });

  return (
    <AuthFrame
      title="Choose a new password"
      subtitle="This signs you out of all your devices."
      below={<BackToSignIn />}
    >
      <AccountField control={form.control} name="password" onEnter={submit} />
      {problem && (
        <Banner tone="danger" message={problem}>
          <Button
            label="Get a new link"
            variant="secondary"
            size="small"
            onPress={() => router.replace('/forgot-password')}
          />
        </Banner>
      )}
      <Button label="Change password" loading={saving} onPress={submit} />
    </AuthFrame>
  );
}
