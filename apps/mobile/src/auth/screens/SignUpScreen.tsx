import { signUpInput } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useSubmit } from '@/components/useSubmit';
import { signUp } from '@/session/session';
import { AuthFrame } from '../components/AuthFrame';
import { BackToSignIn } from '../components/BackToSignIn';
import { NewPasswordField } from '../components/NewPasswordField';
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
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submit} />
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
