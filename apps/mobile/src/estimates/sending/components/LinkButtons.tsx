import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Letter } from '../services/composer-address';
import { composeMail, composeText, copyLink } from '../services/pass-link-on';

interface LinkButtonsProps {
  to: { phone?: string | null; email?: string | null } | undefined;
  letter: Letter;
}

const look = { grow: true, variant: 'soft', size: 'small' } as const;

/** Opens this device's own text or mail composer with the link filled in, or copies it. */
export function LinkButtons({ to, letter }: LinkButtonsProps) {
  return (
    <Stack gap="sm">
      <Row wrap>
        <Button
          {...look}
          icon="message-text-outline"
          label="Text"
          aria-label="Text the link"
          onPress={() => composeText(to?.phone ?? null, letter)}
        />
        <Button
          {...look}
          icon="email-outline"
          label="Email"
          aria-label="Email the link"
          onPress={() => composeMail(to?.email ?? null, letter)}
        />
        <Button {...look} icon="link-variant" label="Copy link" onPress={() => copyLink(letter.link)} />
      </Row>
      <Text selectable variant="caption" color="muted" testID="portal-link">
        {letter.link}
      </Text>
    </Stack>
  );
}
