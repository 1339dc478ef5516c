import type { Milestone } from '@crm/domain/estimates/content';
import * as f from '@crm/domain/fields';
import { limits } from '@crm/domain/limits';
import { formatMoney } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { Card } from '@/components/Card';
import type { Choice } from '@/components/choice';
import { DecimalField } from '@/components/DecimalField';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { MoneyField } from '@/components/MoneyField';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';

const types: Choice<Milestone['type']>[] = [
  { value: 'percent', label: '%' },
  { value: 'fixed', label: '$' },
  { value: 'remainder', label: 'Rest' },
];

const triggers: Choice<Milestone['trigger']>[] = [
  { value: 'on_sign', label: 'On signing' },
  { value: 'manual', label: 'Manually' },
  { value: 'on_complete', label: 'When done' },
];

interface MilestoneCardProps {
  milestone: Milestone;
  position: number;
  isLast: boolean;
  amounts: { name: string; amount: Decimal }[];
  onChange: (patch: Partial<Milestone>, typedField?: string) => void;
  onRemove: () => void;
}

export function MilestoneCard({
  milestone,
  position,
  isLast,
  amounts,
  onChange,
  onRemove,
}: MilestoneCardProps) {
  const styles = useStyles();
  const { name, type, value, trigger } = milestone;
  const called = `Milestone ${position}`;
  const amount = {
    grow: true,
    hideLabel: true,
    value,
    onChange: (typed: Decimal | null) => onChange({ value: typed }, 'value'),
  };

  return (
    <Card style={styles.card}>
      <Row>
        <Field
          grow
          hideLabel
          label={`${called} name`}
          placeholder="Name, such as Rough-in"
          maxLength={limits.nameLength}
          value={name}
          onChangeText={(typed) => onChange({ name: typed }, 'name')}
        />
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={`Remove ${called.toLowerCase()}`}
          onPress={onRemove}
        />
      </Row>
      <Row align="flex-start">
        {type === 'percent' && (
          <DecimalField {...amount} label={`${called} percent`} suffix="%" schema={f.percent} />
        )}
        {type === 'fixed' && <MoneyField {...amount} label={`${called} amount`} schema={f.amount} />}
        {type === 'remainder' && (
          <Text color="muted" style={styles.rest}>
            Whatever is left
          </Text>
        )}
        <Stack style={styles.types}>
          <Segmented
            label={`${called} type`}
            options={isLast || type === 'remainder' ? types : types.slice(0, 2)}
            value={type}
            onChange={(chosen) => chosen !== type && onChange({ type: chosen, value: null })}
          />
        </Stack>
      </Row>
      <Segmented
        label={`${called} is billed`}
        options={triggers}
        value={trigger}
        onChange={(chosen) => onChange({ trigger: chosen })}
      />
      {amounts.length > 0 && (
        <Row wrap justify="space-around">
          {amounts.map((bill, index) => (
            <Stack key={index} gap="none" align="center" style={styles.bill}>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {bill.name}
              </Text>
              <Text variant="strong">{formatMoney(bill.amount)}</Text>
            </Stack>
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { padding: space.md, gap: space.sm },
  types: { width: 144 },
  rest: { flex: 1, alignSelf: 'center', paddingLeft: space.xs },
  bill: { maxWidth: '100%' },
}));
