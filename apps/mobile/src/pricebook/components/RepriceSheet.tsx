import { formatMoney, formatPercent } from '@crm/domain/money';
import { categoryLabel, flattenCategories } from '@crm/domain/pricebook/categories';
import { distinctItems, type Entry } from '@crm/domain/pricebook/entries';
import { marginOf } from '@crm/domain/pricebook/margin';
import { planRepricing, repricing, type RepricePlan, type Repricing } from '@crm/domain/pricebook/reprice';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { DecimalField } from '@/components/DecimalField';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Select } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCatalogue } from '../hooks/useCatalogue';
import { useCostsHidden } from '../hooks/useCostsHidden';
import { usePriceChanges } from '../hooks/usePriceChanges';
import { ItemPicture } from './ItemPicture';

const WHOLE_BOOK = '';

const methods = [
  { value: 'raise', label: 'Raise' },
  { value: 'lower', label: 'Lower' },
  { value: 'margin', label: 'To a margin' },
] as const;

const percentLabels = { raise: 'Raise by', lower: 'Lower by', margin: 'Target margin' };

const roundingChoices = [
  { value: 'none', label: 'No rounding' },
  { value: 'ninetyNine', label: 'Up to .99' },
  { value: 'dollar', label: 'Up to the next $1' },
  { value: 'five', label: 'Up to the next $5' },
  { value: 'ten', label: 'Up to the next $10' },
] as const;

interface RepriceSheetProps {
  /** The ticked tiles. Without them, the user chooses a category or the whole book. */
  selected?: Entry[];
  category: string | null;
  onApplied: () => void;
  onClose: () => void;
}

export function RepriceSheet({ selected, category, onApplied, onClose }: RepriceSheetProps) {
  const { categories, find } = useCatalogue();
  const { apply } = usePriceChanges();
  const [costsHidden] = useCostsHidden();
  const [scope, setScope] = useState(category ?? WHOLE_BOOK);
  const [method, setMethod] = useState<Repricing['method']>('raise');
  const [percent, setPercent] = useState('');
  const [rounding, setRounding] = useState<Repricing['rounding']>('none');
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  // A kit has no price of its own, and its parts belong to their own categories.
  const items = distinctItems(
    selected ?? find({ category: scope || null }).filter(({ kind }) => kind !== 'kit'),
  );
  const rule = repricing.safeParse({ method, percent, rounding });
  const plan = rule.success ? planRepricing(items, rule.data) : null;
  const changes = plan?.changes ?? [];

  async function save() {
    if (!plan) return;
    setSaving(true);
    await apply(plan).then(onApplied, (error: unknown) => setFailure(errorMessage(error)));
    setSaving(false);
  }

  const scopes = [
    { value: WHOLE_BOOK, label: 'The whole pricebook' },
    ...flattenCategories(categories).map(({ path }) => ({ value: path, label: categoryLabel(path) })),
  ];

  const controls = (
    <Stack>
      {!selected && <Select label="Prices to change" options={scopes} value={scope} onChange={setScope} />}
      <Segmented label="How" options={methods} value={method} onChange={setMethod} />
      <Row align="flex-start">
        <DecimalField
          label={percentLabels[method]}
          suffix="%"
          value={percent}
          error={percent === '' || percent === '0' ? null : rule.error?.issues[0]?.message}
          style={{ flex: 2 }}
          onChange={(number) => setPercent(number ?? '')}
          onInvalid={setPercent}
        />
        <Select
          label="Rounding"
          options={roundingChoices}
          value={rounding}
          style={{ flex: 3 }}
          onChange={setRounding}
        />
      </Row>
      {plan && <LeftAlone plan={plan} />}
      <Text variant="strong" role="heading" aria-level={3}>
        Preview
      </Text>
    </Stack>
  );

  return (
    <Sheet
      title={selected ? `Change the prices of ${countOf(items.length, 'item')}` : 'Change prices'}
      scroll={false}
      onClose={onClose}
      footer={
        <>
          {failure && <Banner tone="danger" message={failure} />}
          <Button
            label={changes.length > 0 ? `Change ${countOf(changes.length, 'price')}` : 'Change prices'}
            disabled={changes.length === 0}
            loading={saving}
            onPress={save}
          />
          <Text variant="caption" color="muted" align="center">
            You can undo this. Existing estimates keep their prices.
          </Text>
        </>
      }
    >
      <List
        data={changes}
        gap={0}
        keyExtractor={({ item }) => item.id}
        header={controls}
        empty={
          <Text color="muted">
            {plan
              ? 'No price would change.'
              : `Enter a percentage to see the new prices of ${countOf(items.length, 'item')}.`}
          </Text>
        }
        renderItem={({ item: change, index }) => (
          <PreviewRow {...change} divider={index > 0} withMargin={!costsHidden} />
        )}
      />
    </Sheet>
  );
}

function LeftAlone({ plan: { withoutCost, tooLarge } }: { plan: RepricePlan }) {
  const reasons = [
    withoutCost.length > 0 && `${countOf(withoutCost.length, 'item')} with no cost to work from`,
    tooLarge.length > 0 && `${countOf(tooLarge.length, 'item')} whose price would be too large`,
  ].filter(Boolean);
  return (
    reasons.length > 0 && <Banner tone="warning" message={`Left as they are: ${reasons.join(', and ')}.`} />
  );
}

function PreviewRow({
  item,
  to,
  divider,
  withMargin,
}: RepricePlan['changes'][number] & { divider: boolean; withMargin: boolean }) {
  const margin = withMargin ? marginOf({ price: to, cost: item.cost }) : null;
  return (
    <ListRow
      flush
      divider={divider}
      leading={<ItemPicture thing={item} size={40} />}
      title={item.name}
      subtitle={margin && `${formatPercent(margin, 0)} margin`}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="strong" color="brandText">
            {formatMoney(to)}
          </Text>
          <Text variant="caption" color="faint">
            was {formatMoney(item.price)}
          </Text>
        </Stack>
      }
    />
  );
}
