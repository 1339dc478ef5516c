import { quantityText } from '@crm/domain/estimates/client-wording';
import { clientView } from '@crm/domain/estimates/client-view';
import { compareOptions, type ComparisonRow } from '@crm/domain/estimates/compare';
import type { EstimateContent, Line, Option } from '@crm/domain/estimates/content';
import { billSchedule, dueOnSigning } from '@crm/domain/estimates/schedule';
import { optionName } from '@crm/domain/estimates/warnings';
import { formatMoney, isZero, negate, subtract } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { makeStyles } from '@/theme/makeStyles';
import { lineName } from '../../editor/editing';
import { useMargin } from '../../editor/hooks/useMargin';
import { pricingOf } from '../../editor/option-pricing';
import { optionPicture } from '../../shared/option-picture';
import { Band } from './Band';
import { LineCell } from './LineCell';
import { OptionHead } from './OptionHead';

interface ComparisonTableProps {
  content: EstimateContent;
  highlightedId: string | null;
  onRecommend: (optionId: string | null) => void;
  onOpenLine: (optionId: string, lineId: string) => void;
}

function rowTitle({ name, differs, cells: [first] }: ComparisonRow<Line>): string {
  if (name === null) return 'What differs';
  const quantity =
    first && !differs && first.qty !== '1'
      ? ` · ${quantityText({ qty: first.qty, unit: first.unit ?? null })}`
      : '';
  return lineName({ name }) + quantity;
}

export function ComparisonTable({ content, highlightedId, onRecommend, onOpenLine }: ComparisonTableProps) {
  const styles = useStyles();
  const [costsHidden] = useCostsHidden();
  const { options, taxes, paymentSchedule, recommendedOptionId } = content;
  const { different, shared, addOns } = compareOptions(options);
  const view = clientView(content);
  const columns = { options, highlightedId };
  const totalOf = (option: Option) => pricingOf(option, taxes).total;

  const lineBand = (row: ComparisonRow<Line>, title: string, isAddOn?: boolean) => (
    <Band
      key={row.key}
      {...columns}
      title={title}
      renderCell={(option, column) => (
        <LineCell
          {...{ row, column, isAddOn }}
          optionName={optionName(option, column)}
          onOpen={(line) => onOpenLine(option.id, line.id)}
        />
      )}
    />
  );
  const amountBand = (title: string, amountOf: (option: Option) => Decimal) =>
    options.some((option) => !isZero(amountOf(option))) && (
      <Band
        {...columns}
        title={title}
        renderCell={(option) => (
          <Text align="center" style={styles.figure}>
            {formatMoney(amountOf(option))}
          </Text>
        )}
      />
    );

  return (
    <Card flush>
      <View role="table" aria-label="Options compared">
        <Band
          heads
          {...columns}
          renderCell={(option, column) => (
            <OptionHead
              name={optionName(option, column)}
              picture={optionPicture(view.options.find(({ id }) => id === option.id))}
              total={totalOf(option)}
              step={column > 0 && options[0] ? subtract(totalOf(option), totalOf(options[0])) : null}
              taxed={taxes.length > 0}
              recommended={option.id === recommendedOptionId}
              onRecommend={() => onRecommend(option.id === recommendedOptionId ? null : option.id)}
            />
          )}
        />
        {[...different, ...shared].map((row) => lineBand(row, rowTitle(row)))}
        {addOns.map((row) => lineBand(row, row.name === null ? 'Add-on' : `Add-on: ${rowTitle(row)}`, true))}
        {amountBand('Discount', (option) => negate(pricingOf(option, taxes).discount))}
        {amountBand('Due on signing', (option) =>
          dueOnSigning(billSchedule(paymentSchedule, pricingOf(option, taxes))),
        )}
        {!costsHidden && (
          <Band
            {...columns}
            title="Margin (staff only)"
            renderCell={(option) => <MarginCell option={option} />}
          />
        )}
      </View>
    </Card>
  );
}

function MarginCell({ option }: { option: Option }) {
  const styles = useStyles();
  const margin = useMargin(option);
  const color = margin?.missedFloor ? 'warningText' : 'text';
  return (
    <Stack gap="none" align="center" style={styles.figure}>
      <Text variant="strong" color={color}>
        {margin?.percent ?? 'Unknown'}
      </Text>
      {margin?.missedFloor ? (
        <Text variant="label" color={color} align="center">{`under ${margin.missedFloor} floor`}</Text>
      ) : null}
      {margin && margin.linesWithoutCost > 0 && (
        <Text
          variant="caption"
          color="muted"
          align="center"
        >{`${countOf(margin.linesWithoutCost, 'line')} without cost`}</Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({ figure: { paddingVertical: space.sm } }));
