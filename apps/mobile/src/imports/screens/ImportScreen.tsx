import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { reportFailure } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { figure } from '@/components/count-of';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { pickFiles } from '@/media/pick-file';
import type { PickedFile } from '@/media/pick-file';
import { StarterOffer } from '../components/StarterOffer';
import { TaskCard } from '../components/TaskCard';
import { useExportPricebook } from '../hooks/useExportPricebook';
import { pickSpreadsheet } from '../spreadsheet-file';
import { AttachPhotosScreen } from './AttachPhotosScreen';
import { PriceListScreen } from './PriceListScreen';

export function ImportScreen() {
  const online = useOnline();
  const exporting = useExportPricebook();
  const [priceList, setPriceList] = useState<PickedFile | null>(null);
  const [photos, setPhotos] = useState<PickedFile[]>([]);

  const choosePriceList = () => void pickSpreadsheet().then(setPriceList, reportFailure);
  // The file picker keeps files' names, which a phone's photo library does not.
  const choosePhotos = () => void pickFiles(['image/*', 'image/heic']).then(setPhotos, reportFailure);

  if (priceList) {
    return (
      <PriceListScreen
        key={priceList.uri}
        file={priceList}
        onChooseAnother={choosePriceList}
        onClose={() => setPriceList(null)}
      />
    );
  }
  if (photos.length > 0) return <AttachPhotosScreen files={photos} onClose={() => setPhotos([])} />;

  const exportButton = (format: 'csv' | 'xlsx', label: string) => (
    <Button
      label={label}
      variant="secondary"
      grow
      disabled={!online}
      loading={exporting.isPending && exporting.variables === format}
      onPress={() => exporting.mutate(format)}
    />
  );

  return (
    <Screen title="Import and export" width="form" backTo="/pricebook">
      {!online && (
        <Banner
          tone="neutral"
          icon="wifi-off"
          title={NEEDS_CONNECTION}
          message="Importing and exporting wait until you are back online. You can still attach photos."
        />
      )}
      <TaskCard
        icon="file-table-outline"
        tone="success"
        title="Import prices"
        text={`A CSV or Excel file of up to ${figure(limits.importRows)} rows: your own list, or an export from QuickBooks, Jobber, Housecall Pro and others. You see every change before it is made.`}
      >
        <Button label="Choose a price list" icon="upload" disabled={!online} onPress={choosePriceList} />
      </TaskCard>
      <TaskCard
        icon="image-multiple-outline"
        tone="purple"
        title="Attach many photos"
        text="Name each file after an item’s name or code, such as “Ridge vent.jpg” or “RV-1 (2).jpg”."
      >
        <Button label="Choose photos" variant="secondary" onPress={choosePhotos} />
      </TaskCard>
      <TaskCard
        icon="tray-arrow-down"
        tone="info"
        title="Export"
        text="Every item, with its cost and private note. Change it in a spreadsheet, then import it to update the same items."
      >
        {exporting.error && <Banner tone="danger" message={errorMessage(exporting.error)} />}
        <Row>
          {exportButton('xlsx', 'Export Excel')}
          {exportButton('csv', 'Export CSV')}
        </Row>
      </TaskCard>
      {online && <StarterOffer quiet />}
    </Screen>
  );
}
