import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';

interface RefusalCardProps {
  title: string;
  reason: string;
  onRetry: () => void;
  onDiscard: () => void;
}

export function RefusalCard({ title, reason, onRetry, onDiscard }: RefusalCardProps) {
  return (
    <Card title={title}>
      <Banner tone="danger" message={reason} />
      <Row>
        <Button
          grow
          label="Retry"
          aria-label={`Retry: ${title}`}
          icon="refresh"
          variant="secondary"
          onPress={onRetry}
        />
        <Button
          grow
          label="Discard"
          aria-label={`Discard: ${title}`}
          variant="dangerGhost"
          onPress={onDiscard}
        />
      </Row>
    </Card>
  );
}
