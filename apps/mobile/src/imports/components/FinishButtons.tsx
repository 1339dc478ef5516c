import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';

export function FinishButtons({ onMore }: { onMore: () => void }) {
  return (
    <Row>
      <Button label="Import more" variant="secondary" grow onPress={onMore} />
      <Button label="See pricebook" grow onPress={() => router.dismissTo('/pricebook')} />
    </Row>
  );
}
