import { useMutation } from '@tanstack/react-query';
import { useOnline } from '@/api/connection';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { OfflineNote } from '@/components/OfflineNote';
import { Text } from '@/components/Text';
import { downloadCompanyExport } from '../download-company-export';

export function ExportCard() {
  const online = useOnline();
  const exporting = useMutation({
    mutationFn: () => attempt(downloadCompanyExport, 'Your browser is fetching the file'),
  });
  if (!useCan('export')) return null;

  return (
    <Card title="Your data">
      <Text color="muted">
        Download all of your company’s records, photos and documents in one file. It holds costs and clients’
        details, so keep it private.
      </Text>
      <Button
        label="Export company data"
        icon="download"
        variant="secondary"
        disabled={!online}
        loading={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <OfflineNote />
    </Card>
  );
}
