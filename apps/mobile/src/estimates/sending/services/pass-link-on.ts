// Sending from the user's own phone, which needs no transport on the server.
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { toast } from '@/components/toast';
import { mailAddress, textAddress } from './composer-address';
import type { Letter } from './composer-address';

const openComposer = (address: string, kind: string) =>
  openURL(address).catch(() => toast.error(`This device has no ${kind} app. Copy the link instead.`));

export const composeText = (phone: string | null, letter: Letter) =>
  void openComposer(textAddress(phone, letter), 'messaging');

export const composeMail = (email: string | null, letter: Letter) =>
  void openComposer(mailAddress(email, letter), 'mail');

export async function copyLink(link: string): Promise<void> {
  if (await setStringAsync(link).catch(() => false)) toast.success('Link copied');
  else toast.error('The link couldn’t be copied. Select it and copy it by hand.');
}
