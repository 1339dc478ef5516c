import { Redirect, Stack } from 'expo-router';
import { Loading } from '@/components/Loading';
import { useReturnPath } from '@/navigation/return-path';
import { useSession } from '@/session/session';

export function SignedOutLayout() {
  const status = useSession((session) => session.status);
  const { href } = useReturnPath();

  if (status === 'loading') return <Loading />;
  if (status !== 'signedOut') return <Redirect href={status === 'signedIn' ? href : '/create-company'} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
