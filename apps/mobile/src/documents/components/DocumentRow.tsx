import { dayIn, formatDay } from '@crm/domain/calendar';
import type { JobDocument } from '@crm/domain/documents/records';
import { useState } from 'react';
import { attempt } from '@/components/attempt';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PendingChip } from '@/components/PendingChip';
import { toast } from '@/components/toast';
import { PhotoViewer } from '@/media/PhotoViewer';
import { useUpload } from '@/media/uploads';
import { useCompany } from '@/session/company';
import { isPdf, openPdf } from '../hooks/document-actions';

interface DocumentRowProps {
  document: JobDocument;
  divider: boolean;
  /** Left out for those who may only read. */
  onEdit?: () => void;
}

export function DocumentRow({ document, divider, onEdit }: DocumentRowProps) {
  const { id, key, name, clientVisible, createdAt } = document;
  const { timezone } = useCompany();
  const upload = useUpload(key);
  const [viewing, setViewing] = useState(false);

  function open() {
    if (!isPdf(document)) setViewing(true);
    else if (!upload) void attempt(() => openPdf(document));
    else toast.error('This PDF opens once it has been uploaded.');
  }

  const mark =
    upload && !upload.problem ? (
      <Chip label="Not uploaded" icon="cloud-upload-outline" />
    ) : (
      <PendingChip collection="documents" id={id} />
    );
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${formatDay(dayIn(createdAt, timezone))} · ${clientVisible ? 'Visible to client' : 'Team only'}`}
        icon={isPdf(document) ? 'file-pdf-box' : 'image-outline'}
        tone={isPdf(document) ? 'danger' : 'cyan'}
        divider={divider}
        trailing={mark}
        action={
          onEdit && <IconButton icon="pencil-outline" label={`Edit ${name}`} color="muted" onPress={onEdit} />
        }
        onPress={open}
      />
      <PhotoViewer
        keys={[key]}
        index={viewing ? 0 : null}
        captionOf={() => name}
        onClose={() => setViewing(false)}
      />
    </>
  );
}
