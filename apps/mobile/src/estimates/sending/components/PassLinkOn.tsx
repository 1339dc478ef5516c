import type { Estimate } from '@crm/domain/estimates/records';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useRecipient } from '../../shared/useRecipient';
import { useMessage } from '../hooks/useSendForm';
import { composeMail, composeText, copyLink } from '../services/pass-link-on';

/** Opens this device's own text or mail composer with the link filled in, or copies it. */
export function PassLinkOn({ estimate, link }: { estimate: Estimate; link: string }) {
  const { phone, email } = useRecipient(estimate);
  const company = useCompany();
  const [message] = useMessage(estimate.id);
  const letter = { subject: `Estimate from ${company.name}: ${estimate.title}`, message, link };
  const look = { grow: true, variant: 'soft', size: 'small' } as const;

  return (
    <Stack gap="sm">
      <Row wrap>
        <Button
          {...look}
          icon="message-text-outline"
          label="Text"
          aria-label="Text the link"
          onPress={() => composeText(phone, letter)}
        />
        <Button
          {...look}
          icon="email-outline"
          label="Email"
          aria-label="Email the link"
          onPress={() => composeMail(email, letter)}
        />
        <Button {...look} icon="link-variant" label="Copy link" onPress={() => copyLink(link)} />
      </Row>
      <Text selectable variant="caption" color="muted" testID="portal-link">
        {link}
      </Text>
    </Stack>
  );
}
