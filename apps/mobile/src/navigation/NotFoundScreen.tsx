import { router } from 'expo-router';
import { EmptyState } from '@/components/EmptyState';
import { Centred } from './Centred';

export function NotFoundScreen() {
  return (
    <Centred>
      <EmptyState
        icon="map-marker-question-outline"
        tone="neutral"
        title="This page doesn’t exist"
        message="Check the address, or start again from the first screen."
        action={{ label: 'Go to the first screen', onPress: () => router.dismissTo('/') }}
      />
    </Centred>
  );
}
