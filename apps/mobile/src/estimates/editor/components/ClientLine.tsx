import type { Estimate } from '@crm/domain/estimates/records';
import { joinFacts } from '@crm/domain/join-facts';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRecipient } from '../../shared/useRecipient';
import type { SaveState } from '../hooks/useEstimateDraft';

const saveLooks: Record<SaveState, { label: string; icon: IconName }> = {
  saving: { label: 'Saving…', icon: 'cloud-upload-outline' },
  saved: { label: 'Saved', icon: 'cloud-check-outline' },
  onDevice: { label: 'Saved on this device', icon: 'cellphone-check' },
  failed: { label: 'Not saved', icon: 'alert-circle-outline' },
  refused: { label: 'Needs attention', icon: 'alert-circle-outline' },
};

interface ClientLineProps {
  estimate: Estimate;
  /** Null while the page is not kept up to date, so that it never says "Saved" of an older edit. */
  saveState: SaveState | null;
}

/** Whom the estimate is for, and whether it is saved. */
export function ClientLine({ estimate, saveState }: ClientLineProps) {
  const { name, address } = useRecipient(estimate);
  const look = saveState && saveLooks[saveState];
  const color = saveState === 'failed' || saveState === 'refused' ? 'dangerText' : 'muted';
  return (
    <Row gap="xs">
      <Text variant="caption" color="muted" numberOfLines={1} style={{ flex: 1 }}>
        {joinFacts(name, address)}
      </Text>
      {look && <Icon name={look.icon} size={16} color={color} />}
      <Text variant="caption" color={color}>
        {look?.label}
      </Text>
    </Row>
  );
}
