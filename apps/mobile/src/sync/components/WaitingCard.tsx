import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Photo } from '@/media/Photo';
import { useUpload } from '@/media/uploads';
import type { Upload } from '@/offline/engine/operations';
import { useTheme } from '@/theme/useTheme';
import { cancelQueuedSend, discardChange, discardFile } from '../actions';
import type { WaitingChange } from '../hooks/useSyncQueue';

const ROWS_AT_A_TIME = 30;
const PICTURE_SIZE = 40;

function ChangeRow({ change: { operation, status }, divider }: { change: WaitingChange; divider: boolean }) {
  const canCancel = operation.name === 'sendEstimate' && operation.state === 'waiting';
  const action = canCancel ? (
    <Button label="Cancel send" size="small" variant="ghost" onPress={() => cancelQueuedSend(operation)} />
  ) : (
    <IconButton
      icon="trash-can-outline"
      color="muted"
      label={`Discard: ${operation.label}`}
      onPress={() => discardChange(operation)}
    />
  );
  const icon = operation.name === 'sendEstimate' ? 'send-outline' : 'clock-outline';
  return (
    <ListRow
      title={operation.label}
      subtitle={status}
      icon={icon}
      tone="neutral"
      divider={divider}
      action={action}
    />
  );
}

function FileRow({ file, divider }: { file: Upload; divider: boolean }) {
  const { radius } = useTheme();
  const fraction = useUpload(file.key)?.fraction;
  const style = { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.control };
  return (
    <ListRow
      title={file.name}
      subtitle={fraction === undefined ? 'Not uploaded' : `Uploading ${Math.round(fraction * 100)}%`}
      icon="file-outline"
      tone="neutral"
      leading={
        file.mime.startsWith('image/') ? <Photo unmarked mediaKey={file.key} style={style} /> : undefined
      }
      divider={divider}
      action={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={`Discard: ${file.name}`}
          onPress={() => discardFile(file)}
        />
      }
    />
  );
}

export function WaitingCard({ changes, files }: { changes: WaitingChange[]; files: Upload[] }) {
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const entries = [...changes, ...files];
  return (
    <Card flush>
      {entries
        .slice(0, limit)
        .map((entry, index) =>
          'operation' in entry ? (
            <ChangeRow key={entry.operation.id} change={entry} divider={index > 0} />
          ) : (
            <FileRow key={entry.key} file={entry} divider={index > 0} />
          ),
        )}
      {entries.length > limit && (
        <Button
          label={`Show more (${entries.length - limit})`}
          variant="ghost"
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
