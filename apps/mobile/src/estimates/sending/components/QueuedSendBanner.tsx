import { router } from 'expo-router';
import { useOnline } from '@/api/connection';
import { reportFailure } from '@/components/attempt';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { cancelSend } from '@/offline/outbox';
import type { Pending } from '@/offline/outbox';

export function queuedTitle({ state }: Pending, online: boolean): string {
  if (state === 'attention') return 'Not sent';
  return online ? 'Sending…' : 'Will send when online';
}

interface QueuedSendBannerProps {
  estimateId: string;
  queued: Pending;
  /** For a sheet that already has it as its title. */
  untitled?: boolean;
  /** Called before the send is cancelled or another screen opens. */
  onLeave?: () => void;
}

export function QueuedSendBanner({ estimateId, queued, untitled, onLeave }: QueuedSendBannerProps) {
  const online = useOnline();
  const refused = queued.state === 'attention';
  const waiting = online
    ? 'It goes as soon as its changes and photos are on the server.'
    : 'It goes just as it was when you pressed Send, with its photos. Later edits are not included.';
  const button = (label: string, action: () => void) => (
    <Button
      size="small"
      variant="secondary"
      label={label}
      onPress={() => {
        onLeave?.();
        action();
      }}
    />
  );

  return (
    <Banner
      tone={refused ? 'danger' : 'info'}
      icon={refused ? undefined : 'send-clock-outline'}
      title={untitled ? undefined : queuedTitle(queued, online)}
      message={queued.reason ?? waiting}
    >
      {refused && button('Review', () => router.push('/sync'))}
      {button('Cancel send', () => void cancelSend(estimateId).catch(reportFailure))}
    </Banner>
  );
}
