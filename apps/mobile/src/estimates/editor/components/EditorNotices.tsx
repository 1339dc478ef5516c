import type { EstimateContent } from '@crm/domain/estimates/content';
import { router } from 'expo-router';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { countOf } from '@/components/count-of';
import { RetryBanner } from '@/components/RetryBanner';
import type { EstimateDraft } from '../hooks/useEstimateDraft';
import { usePriceChanges } from '../hooks/usePriceChanges';

type SaveNoticeProps = Pick<EstimateDraft, 'saveState' | 'saveProblem'> & { onRetry: () => void };

export function SaveNotice({ saveState, saveProblem, onRetry }: SaveNoticeProps) {
  if (saveProblem === null) return null;
  return saveState === 'failed' ? (
    <RetryBanner tone="danger" title="Your last change isn’t saved" message={saveProblem} onRetry={onRetry} />
  ) : (
    <Banner tone="danger" title="Your changes are only on this device" message={saveProblem}>
      <Button size="small" variant="secondary" label="Sort it out" onPress={() => router.push('/sync')} />
    </Banner>
  );
}

export function StalePricesNotice({ content, onReview }: { content: EstimateContent; onReview: () => void }) {
  const stale = usePriceChanges(content).filter(
    ({ line, now, setByHand }) => !setByHand && line.unitPrice !== now.price,
  );
  if (stale.length === 0) return null;
  return (
    <Banner
      icon="tag-arrow-up-outline"
      message={`The pricebook has a new price for ${countOf(stale.length, 'line')}.`}
    >
      <Button size="small" variant="secondary" label="Review prices" onPress={onReview} />
    </Banner>
  );
}
