import { NEEDS_CONNECTION, useOnline } from '@/api/connection';
import { Text } from './Text';

/** Says why the controls beside it are disabled, while there is no connection. */
export function OfflineNote({ message = NEEDS_CONNECTION }: { message?: string }) {
  if (useOnline()) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {message}
    </Text>
  );
}
