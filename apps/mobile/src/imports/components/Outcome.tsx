import type { ImportPreview, ImportProblem, PreviewRow } from '@crm/domain/imports/records';
import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney } from '@crm/domain/money';
import { categoryLabel } from '@crm/domain/pricebook/categories';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { RowsCard } from './RowsCard';

export const placeOf = ({ row, sheet }: Pick<ImportProblem, 'row' | 'sheet'>) =>
  sheet ? `${sheet}, row ${row}` : `Row ${row}`;

/** A reason is shown whole, which a list row's subtitle would cut short. */
export function ReasonRow({ title, reason }: { title: string; reason: string }) {
  const styles = useStyles();
  return (
    <>
      <Divider />
      <Stack gap="none" style={styles.reason}>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{reason}</Text>
      </Stack>
    </>
  );
}

interface ProblemsProps<Problem> {
  problems: readonly Problem[];
  titleOf: (problem: Problem) => string;
}

export function Problems<Problem extends Pick<ImportProblem, 'message' | 'refused'>>({
  problems,
  titleOf,
}: ProblemsProps<Problem>) {
  const renderRow = (problem: Problem, index: number) => (
    <ReasonRow key={index} title={titleOf(problem)} reason={problem.message} />
  );
  return (
    <>
      <RowsCard
        title="Refused"
        tone="danger"
        rows={problems.filter(({ refused }) => refused)}
        renderRow={renderRow}
      />
      <RowsCard
        title="Worth a look"
        tone="warning"
        rows={problems.filter(({ refused }) => !refused)}
        renderRow={renderRow}
      />
    </>
  );
}

function renderItem(item: PreviewRow, index: number) {
  const changes = item.changes.length > 0 && `Changes ${item.changes.join(', ').toLowerCase()}`;
  return (
    <ListRow
      key={index}
      flush
      divider
      title={item.name}
      subtitle={joinFacts(placeOf(item), item.category && categoryLabel(item.category), changes)}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="strong" color="brandText">
            {formatMoney(item.price)}
          </Text>
          {item.oldPrice ? (
            <Text variant="caption" color="muted">
              was {formatMoney(item.oldPrice)}
            </Text>
          ) : null}
        </Stack>
      }
    />
  );
}

export function PlannedItems({ preview }: { preview: ImportPreview }) {
  return (
    <>
      <RowsCard
        title="New items"
        tone="success"
        rows={preview.createdRows}
        total={preview.created}
        renderRow={renderItem}
      />
      <RowsCard
        title="Updated items"
        tone="info"
        rows={preview.updatedRows}
        total={preview.updated}
        renderRow={renderItem}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ reason: { paddingVertical: space.sm } }));
