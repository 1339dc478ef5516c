import { distinctItems } from '@crm/domain/pricebook/entries';
import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import { confirm } from '@/components/dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { makeStyles } from '@/theme/makeStyles';
import { useBulkEdits } from '../hooks/useBulkEdits';
import { useCatalogue } from '../hooks/useCatalogue';
import { usePriceChanges } from '../hooks/usePriceChanges';

export function SamplePricesNotice({ onReprice }: { onReprice: () => void }) {
  const samples = useCatalogue().tiles.filter(({ samplePrice }) => samplePrice);
  const { confirmPrices } = useBulkEdits();
  const count = distinctItems(samples).filter(({ samplePrice }) => samplePrice).length;

  async function confirmAll() {
    const agreed = await confirm({
      title: `Use ${countOf(count, 'sample price')} as your own?`,
      message: 'They lose their mark, and estimates stop warning about them.',
      confirmLabel: 'Confirm prices',
    });
    if (agreed) await confirmPrices(samples);
  }

  return (
    <Banner
      tone="warning"
      icon="tag-outline"
      message={`${countOf(count, 'sample price')} to replace with your own.`}
    >
      <Button label="Change prices" variant="secondary" size="small" onPress={onReprice} />
      <Button label="Confirm all" variant="secondary" size="small" onPress={confirmAll} />
    </Banner>
  );
}

/** Stays after a bulk price change until it is undone or dismissed. */
export function UndoPricesNotice() {
  const styles = useStyles();
  const { undoable, undo, keep } = usePriceChanges();
  if (undoable === 0) return null;

  const putBack = () =>
    undo().then(
      (count) =>
        toast.success(
          `Put back ${countOf(count, 'price')}${count < undoable ? '. Later edits were kept.' : ''}`,
        ),
      (error: unknown) => toast.error(errorMessage(error)),
    );

  return (
    <Card flush style={styles.notice}>
      <Row role="status">
        <Icon name="check-circle" color="brandText" />
        <Text variant="strong" style={styles.words}>
          Changed {countOf(undoable, 'price')}
        </Text>
        <Button label="Undo" icon="undo" variant="ghost" size="small" onPress={putBack} />
        <IconButton icon="close" label="Keep the new prices" color="muted" onPress={keep} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  notice: {
    paddingLeft: space.md,
    marginBottom: space.xs,
    borderColor: colors.accent,
    backgroundColor: colors.brandSoft,
  },
  words: { flex: 1 },
}));
