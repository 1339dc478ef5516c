import { signInInput } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSubmit } from '@/components/useSubmit';
import { AccountField } from '../components/AccountField';
import { AuthFrame } from '../components/AuthFrame';
import { BackToSignIn } from '../components/BackToSignIn';
import { useRequestPasswordReset } from '../hooks/account-requests';

const emailOnly = signInInput.pick({ email: true });

export function ForgotPasswordScreen() {
  const { data: result, mutateAsync } = useRequestPasswordReset();
  const form = useForm({ resolver: zodResolver(emailOnly), defaultValues: { email: '' } });
  const { submit, saving, problem } = useSubmit(form, mutateAsync);

  return (
    <AuthFrame
      title="Reset your password"
      subtitle="We’ll email you a link to set a new one."
      below={<BackToSignIn />}
    >
      <AccountField control={form.control} name="email" onEnter={submit} />
      {result?.canEmail && (
        <Banner tone="success" message="If that address has an account, the link is on its way." />
      )}
      {result?.canEmail === false && (
        <Banner
          tone="warning"
          message="This server can’t send email. Ask whoever runs it to reset your password there."
        />
      )}
      {problem && <Banner tone="danger" message={problem} />}
      <Button label="Send reset link" loading={saving} onPress={submit} />
    </AuthFrame>
  );
}
