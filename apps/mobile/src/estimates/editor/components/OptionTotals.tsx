import type { EstimateContent } from '@crm/domain/estimates/content';
import { optionName } from '@crm/domain/estimates/warnings';
import { formatMoney } from '@crm/domain/money';
import { Abreast } from '@/components/Abreast';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { pricingOf } from '../option-pricing';

function totalsOf({ options, taxes, recommendedOptionId }: EstimateContent) {
  return options.map((option, index) => ({
    value: option.id,
    label: `${index + 1} ${optionName(option, index)}${option.id === recommendedOptionId ? ' ★' : ''}`,
    detail: formatMoney(pricingOf(option, taxes).total),
  }));
}

interface OptionTabsProps {
  content: EstimateContent;
  optionId: string;
  onChange: (optionId: string) => void;
}

export function OptionTabs({ content, optionId, onChange }: OptionTabsProps) {
  return <Segmented tabs label="Options" options={totalsOf(content)} value={optionId} onChange={onChange} />;
}

/** Every option's total, to read only. */
export function OptionTotals({ content }: { content: EstimateContent }) {
  const styles = useStyles();
  const totals = totalsOf(content);
  const alone = content.taxes.length > 0 ? 'Total with tax' : 'Total';
  return (
    <Row role="status" aria-label="Totals" gap="xs" style={styles.track}>
      <Abreast>
        {totals.map(({ value, label, detail }) => (
          <Stack key={value} grow gap="none">
            <Text variant="label" color="muted" align="center" numberOfLines={1}>
              {totals.length > 1 ? label : alone}
            </Text>
            <Text variant="heading" align="center">
              {detail}
            </Text>
          </Stack>
        ))}
      </Abreast>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { padding: space.sm, borderRadius: radius.search, backgroundColor: colors.fill },
}));
