import { isLowRating } from '@crm/domain/ratings/records';
import type { Rating } from '@crm/domain/ratings/records';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

export function RatingCard({ rating: { stars, comment, sentToPublic } }: { rating: Rating }) {
  return (
    <Card
      title="Client’s rating"
      action={
        <Chip icon="star" label={`${stars} of 5 stars`} tone={isLowRating(stars) ? 'danger' : 'success'} />
      }
    >
      {comment && <Text selectable>{comment}</Text>}
      <Text variant="caption" color="muted">
        {sentToPublic ? 'The client was shown your review link.' : 'The client was not shown a review link.'}
      </Text>
    </Card>
  );
}
