import type { ComponentProps } from 'react';
import { Banner } from './Banner';
import { Button } from './Button';

type RetryBannerProps = Omit<ComponentProps<typeof Banner>, 'children'> & { onRetry: () => unknown };

/** For a part of a screen that failed while the rest stands. */
export function RetryBanner({ onRetry, ...banner }: RetryBannerProps) {
  return (
    <Banner {...banner}>
      <Button label="Try again" variant="secondary" size="small" onPress={() => void onRetry()} />
    </Banner>
  );
}
