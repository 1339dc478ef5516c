import { startOfMonth } from '@crm/domain/calendar';
import type { Expense } from '@crm/domain/expenses/records';
import { formatMoney, sum } from '@crm/domain/money';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/tokens';

interface TotalProps {
  label: string;
  icon: IconName;
  tone: Tone;
  expenses: readonly Expense[];
}

function Total({ label, icon, tone, expenses }: TotalProps) {
  return (
    <Card style={useStyles().tile}>
      <Row>
        <IconBadge name={icon} tone={tone} size={28} />
        <Text variant="label" color="muted">
          {label}
        </Text>
      </Row>
      <Stack gap="none">
        <Text variant="title">{formatMoney(sum(expenses.map(({ amount }) => amount)))}</Text>
        <Text variant="caption" color="muted">
          {countOf(expenses.length, 'expense')}
        </Text>
      </Stack>
    </Card>
  );
}

export function ExpenseTotals({ expenses }: { expenses: readonly Expense[] }) {
  const month = startOfMonth(useToday());
  const ofMonth = expenses.filter(({ date }) => startOfMonth(date) === month);
  return (
    <Row gap="md" align="stretch">
      <Total label="This month" icon="calendar-month-outline" tone="warning" expenses={ofMonth} />
      <Total label="All listed" icon="cash-multiple" tone="success" expenses={expenses} />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({ tile: { flex: 1, padding: space.md, gap: space.sm } }));
