import { signUpInput } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useSubmit } from '@/components/useSubmit';
import { signUp } from '@/session/session';
import { AccountField } from '../components/AccountField';
import { AuthFrame } from '../components/AuthFrame';
import { BackToSignIn } from '../components/BackToSignIn';
import { useSignUpPolicy } from '../hooks/account-requests';

export function SignUpScreen() {
  const { data: policy } = useSignUpPolicy();
  const form = useForm({
    resolver: zodResolver(signUpInput),
    defaultValues: { name: '', email: '', password: '' },
  });
  const { submit, saving, problem } = useSubmit(form, signUp);

  if (policy?.open === false) {
    return (
      <AuthFrame title="Join by invitation" below={<BackToSignIn />}>
        <Text>This server already has a company. Ask its owner to invite you from the Team screen.</Text>
      </AuthFrame>
    );
  }

  return (
    <AuthFrame
      title="Create your account"
      subtitle="Next, you’ll set up your company."
      below={<BackToSignIn />}
    >
      <AccountField control={form.control} name="name" onEnter={() => form.setFocus('email')} />
      <AccountField control={form.control} name="email" onEnter={() => form.setFocus('password')} />
      <AccountField control={form.control} name="password" onEnter={submit} />
      {policy?.needsSetupCode && (
        <FormField
          control={form.control}
          name="setupCode"
          label="Setup code"
          kind="code"
          hint="The server prints it when it starts."
          onSubmitEditing={submit}
        />
      )}
      {problem && <Banner tone="danger" message={problem} />}
      <Button label="Create account" loading={saving} onPress={submit} />
    </AuthFrame>
  );
}
