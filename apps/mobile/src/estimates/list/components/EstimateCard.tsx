import { dayIn, formatDay } from '@crm/domain/calendar';
import { offeredOptions } from '@crm/domain/estimates/client-view';
import { isOpen } from '@crm/domain/estimates/records';
import type { Estimate, EstimateSummary } from '@crm/domain/estimates/records';
import { optionName } from '@crm/domain/estimates/warnings';
import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney } from '@crm/domain/money';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconLine } from '@/components/IconLine';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useQueuedSend } from '@/offline/outbox';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { EstimateStatusChip } from '../../shared/EstimateStatusChip';
import { useRecipient } from '../../shared/useRecipient';
import { useEstimateMenu } from '../hooks/useEstimateMenu';

/** Which of several options the amount stands for. */
function amountNote(estimate: EstimateSummary | Estimate): string | null {
  if (!('options' in estimate)) return null;
  const { options, chosenOptionId, recommendedOptionId } = estimate;
  const count = offeredOptions(estimate).length;
  if (count < 2) return null;
  const name =
    options.map(optionName)[options.findIndex(({ id }) => id === (chosenOptionId ?? recommendedOptionId))];
  return chosenOptionId ? `Chose ${name}` : `${name ?? 'Lowest'} of ${count} options`;
}

export function EstimateCard({ estimate }: { estimate: EstimateSummary | Estimate }) {
  const styles = useStyles();
  const { timezone } = useCompany();
  const { id, number, status, total, createdAt, sentAt, signedAt, validThrough } = estimate;
  const { name, address } = useRecipient(estimate);
  const { open, showMenu } = useEstimateMenu(estimate, name);
  const willSend = useQueuedSend(id)?.state === 'waiting';
  const title = estimate.title || 'Untitled estimate';
  const [did, at] = signedAt ? ['Signed', signedAt] : sentAt ? ['Sent', sentAt] : ['Created', createdAt];
  const validity =
    isOpen(status) && validThrough ? ` · valid through ${formatDay(validThrough, 'MMM D')}` : '';

  return (
    <Card flush testID="estimate-card" style={styles.grow}>
      <Touchable style={[styles.grow, styles.body]} onPress={open}>
        <Row>
          <Icon name="file-document-outline" color="brandText" />
          <Text variant="heading" style={styles.fill}>
            {number === null ? 'New estimate' : `Estimate ${number}`}
          </Text>
          <EstimateStatusChip estimate={estimate} />
        </Row>
        <Divider />
        <Stack gap="xs" style={styles.grow}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <IconLine icon="account-outline" text={joinFacts(name, address)} />
          <Row wrap align="baseline">
            <Text variant="title" color="brandText">
              {formatMoney(total)}
            </Text>
            <Text variant="caption" color="muted">
              {amountNote(estimate)}
            </Text>
          </Row>
          {willSend ? (
            <Chip tone="info" icon="send-clock-outline" label="Will send when online" />
          ) : (
            <PendingChip collection="estimates" id={id} />
          )}
          {estimate.hasUnsentChanges && (
            <Chip tone="warning" icon="pencil-outline" label="Edits not sent yet" />
          )}
        </Stack>
      </Touchable>
      <Row style={styles.foot}>
        <Text variant="caption" color="faint" style={styles.fill}>
          {`${did} ${formatDay(dayIn(at, timezone))}${validity}`}
        </Text>
        <IconButton icon="dots-horizontal" label={`Actions for ${title}`} color="muted" onPress={showMenu} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  foot: { paddingLeft: space.lg, paddingRight: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
}));
