import type { JobDocument } from '@crm/domain/documents/records';
import type { Job } from '@crm/domain/jobs/records';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { newestFirst } from '@/components/newest-first';
import { Row } from '@/components/Row';
import { OlderRecordsNote } from '@/jobs/components/OlderRecordsNote';
import { useJobRecords } from '@/jobs/hooks/job-records';
import { useDocumentPicker } from '../hooks/useDocumentPicker';
import { DocumentRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';

export function DocumentsTab({ job }: { job: Job }) {
  const { records, older } = useJobRecords('documents', job);
  const { addFiles, addPicture, busy, error } = useDocumentPicker(job);
  const mayEdit = useCan('documents.edit');
  const [editing, setEditing] = useState<JobDocument | null>(null);

  return (
    <>
      {mayEdit && (
        <Row>
          <Button grow label="Add files" icon="tray-arrow-up" loading={busy} onPress={addFiles} />
          <Button
            grow
            label="Add a picture"
            icon="camera-plus-outline"
            variant="secondary"
            disabled={busy}
            onPress={addPicture}
          />
        </Row>
      )}
      {error ? <Banner tone="danger" message={error} /> : null}
      <OlderRecordsNote noun="documents" older={older} />
      {records.length > 0 && (
        <Card flush>
          {newestFirst(records).map((document, index) => (
            <DocumentRow
              key={document.id}
              document={document}
              divider={index > 0}
              onEdit={mayEdit ? () => setEditing(document) : undefined}
            />
          ))}
        </Card>
      )}
      {records.length === 0 && !older.loading && (
        <EmptyState
          icon="folder-open-outline"
          title="No documents yet"
          message={
            mayEdit
              ? 'Add permits, plans and warranties as PDFs or pictures. The crew sees them, and they start hidden from the client.'
              : 'Permits and plans appear here once the office adds them.'
          }
        />
      )}
      {editing && <DocumentSheet document={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
