import { distinctItems } from '@crm/domain/pricebook/entries';
import { reportFailure } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import { choose } from '@/components/dialog';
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
  const styles = useStyles();
  const samples = useCatalogue().tiles.filter(({ samplePrice }) => samplePrice);
  const { confirmPrices } = useBulkEdits();
  const count = distinctItems(samples).filter(({ samplePrice }) => samplePrice).length;

  async function review() {
    const answer = await choose({
      title: countOf(count, 'sample price'),
      message: 'Each is marked until you change it or confirm it as your own. Open a tile to change one.',
      options: [
        { value: 'change', label: 'Change prices in bulk' },
        { value: 'confirm', label: 'Confirm them all', variant: 'secondary' },
      ],
    });
    if (answer === 'change') onReprice();
    if (answer === 'confirm') await confirmPrices(samples);
  }

  return (
    <Card flush style={styles.samples} onPress={review}>
      <Row>
        <Icon name="tag-outline" color="warningText" />
        <Text style={styles.words}>{countOf(count, 'sample price')} to replace</Text>
        <Text variant="strong" color="brandText">
          Review
        </Text>
      </Row>
    </Card>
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
      reportFailure,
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
  samples: { padding: space.md },
  words: { flex: 1 },
}));
