import { openURL } from 'expo-linking';
import { Button } from './Button';
import { Row } from './Row';
import { toast } from './toast';

/** Digits alone, without an extension, so that typed text cannot add to the link. */
const dialable = (phone: string) => phone.replace(/(x|ext).*$/i, '').replace(/[^\d+]/g, '');

const open = (url: string, failure: string) => () => openURL(url).catch(() => toast.error(failure));

export function ContactButtons({ phone, email }: { phone?: string | null; email?: string | null }) {
  if (!phone && !email) return null;
  const look = { variant: 'soft', size: 'small', grow: true, style: { paddingHorizontal: 6 } } as const;
  return (
    <Row wrap>
      {phone ? (
        <>
          <Button
            {...look}
            label="Call"
            icon="phone-outline"
            onPress={open(`tel:${dialable(phone)}`, 'This device can’t make calls.')}
          />
          <Button
            {...look}
            label="Text"
            icon="message-outline"
            onPress={open(`sms:${dialable(phone)}`, 'This device can’t send texts.')}
          />
        </>
      ) : null}
      {email ? (
        <Button
          {...look}
          label="Email"
          icon="email-outline"
          onPress={open(
            `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
            'This device has no mail app.',
          )}
        />
      ) : null}
    </Row>
  );
}
