import { errorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import { useHistory } from '../hooks/useHistory';

export function ShowOlder() {
  const { mayHaveMore, error, loading, load } = useHistory();
  if (!mayHaveMore) return null;
  return (
    <Stack>
      {error && <Banner tone="danger" message={errorMessage(error)} />}
      <Button label="Show work closed over a year ago" variant="ghost" loading={loading} onPress={load} />
    </Stack>
  );
}
