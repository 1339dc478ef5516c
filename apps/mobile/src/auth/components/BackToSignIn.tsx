import { router } from 'expo-router';
import { Button } from '@/components/Button';

export function BackToSignIn() {
  return <Button label="Back to sign in" variant="ghost" onPress={() => router.dismissTo('/sign-in')} />;
}
