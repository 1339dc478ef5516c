import type { Channel } from '@crm/domain/estimates/records';
import type { Messenger } from '@crm/server/ports/messenger';
import { describe, expect, it } from 'vitest';

/** An adapter, and a view of the far end of its transport. */
interface MessengerRig {
  messenger: Messenger;
  received(channel: Channel): { to: string; text: string }[];
  setDown(isDown: boolean): void;
}

const addresses: Record<Channel, string> = { email: 'dana@example.com', sms: '+13125550142' };
const message = {
  senderName: 'Hale Plumbing',
  replyTo: null,
  subject: 'Estimate',
  text: '¾″ pipe <b>& Łễ</b>',
};

/** What every Messenger must do on the channels that it supports. */
export function describeMessenger(name: string, channels: Channel[], rig: () => MessengerRig): void {
  describe.each(channels)(`${name} as a Messenger, by %s`, (channel) => {
    const to = addresses[channel];

    it('says "sent" once the message has been taken, with its text intact', async () => {
      const { messenger, received } = rig();
      expect(messenger.supports(channel)).toBe(true);
      expect(await messenger.send(channel, to, message)).toEqual({ status: 'sent' });
      expect(received(channel).at(-1)).toMatchObject({ to, text: expect.stringContaining(message.text) });
    });

    it('answers an outage with a reason and a retry, and does not throw', async () => {
      const { messenger, setDown } = rig();
      setDown(true);
      const delivery = await messenger.send(channel, to, message).finally(() => setDown(false));
      expect(delivery).toEqual({ status: 'failed', reason: expect.stringMatching(/\w/), retry: true });
    });
  });
}
