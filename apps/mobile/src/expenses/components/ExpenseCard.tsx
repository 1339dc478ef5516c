import { formatDay } from '@crm/domain/calendar';
import { expenseCategoryLabels, expenseName } from '@crm/domain/expenses/records';
import type { Expense } from '@crm/domain/expenses/records';
import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney } from '@crm/domain/money';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/media/Photo';
import { useRecord } from '@/offline/records';
import { useMember } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { categoryLooks } from '../categories';

interface ExpenseCardProps {
  expense: Expense;
  /** Left out on the job's own tab. */
  jobTitle?: string;
  onPress: () => void;
}

const BADGE = 44;

export function ExpenseCard({ expense, jobTitle, onPress }: ExpenseCardProps) {
  const { id, category, vendor, amount, date, receiptKey, memberId } = expense;
  const styles = useStyles();
  const { icon, tone } = categoryLooks[category];
  const edge = { borderLeftColor: useTheme().tones[tone].text };
  const author = useRecord('members', memberId);
  const isOwn = useMember().id === memberId;
  const context = joinFacts(jobTitle, !isOwn && author?.name);
  const badge = <IconBadge name={icon} tone={tone} size={BADGE} />;

  return (
    <Card style={[styles.card, edge]} onPress={onPress}>
      <Row gap="md">
        {receiptKey ? (
          <Photo mediaKey={receiptKey} label="Receipt" fallback={badge} style={styles.receipt} />
        ) : (
          badge
        )}
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {expenseName(expense)}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts(vendor && expenseCategoryLabels[category], formatDay(date))}
          </Text>
          {context ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {context}
            </Text>
          ) : null}
        </Stack>
        <Text variant="heading">{formatMoney(amount)}</Text>
      </Row>
      <PendingChip collection="expenses" id={id} />
    </Card>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.md, borderLeftWidth: 4 },
  receipt: { width: BADGE, height: BADGE, borderRadius: radius.control },
}));
