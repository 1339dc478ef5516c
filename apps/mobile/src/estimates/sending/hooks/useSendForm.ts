import { channels } from '@crm/domain/estimates/records';
import type { Channel } from '@crm/domain/estimates/records';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import { errorMessage } from '@/api/errors';
import { enqueue } from '@/offline/outbox';
import { useCompany } from '@/session/company';
import { flushDraft } from '../../editor/store/drafts';
import type { Recipient } from '../../shared/useRecipient';
import { useTransports } from './useTransports';

export const DEFAULT_MESSAGE = 'Thank you for considering us. Your estimate is ready to review and sign.';

export interface ChannelChoice {
  channel: Channel;
  available: boolean;
  chosen: boolean;
  /** The address, or why the channel cannot be used. */
  detail: string;
}

const lacking = {
  email: { contact: 'No email address on file', transport: 'The server isn’t set up to send email' },
  sms: { contact: 'No phone number on file', transport: 'The server isn’t set up to send texts' },
};

/** A typed message outlives the sheet, which closes whenever something has to be fixed. */
const useTypedMessages = create<Record<string, string | undefined>>(() => ({}));

export function useMessage(estimateId: string): [string, (message: string) => void] {
  const { estimateMessage } = useCompany();
  const typed = useTypedMessages((messages) => messages[estimateId]);
  return [
    typed ?? estimateMessage ?? DEFAULT_MESSAGE,
    (message) => useTypedMessages.setState({ [estimateId]: message }),
  ];
}

export function useSendForm(id: string, recipient: Recipient, onQueued: () => void) {
  const transports = useTransports();
  const [message, setMessage] = useMessage(id);
  const [declined, setDeclined] = useState<Channel[]>([]);

  const choices = channels.map((channel): ChannelChoice => {
    const address = channel === 'email' ? recipient.email : recipient.phone;
    const available = address !== null && transports[channel];
    const detail = available ? address : lacking[channel][address === null ? 'contact' : 'transport'];
    return { channel, available, detail, chosen: available && !declined.includes(channel) };
  });
  const chosen = choices.filter((choice) => choice.chosen).map(({ channel }) => channel);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await flushDraft(id);
      await enqueue(
        'sendEstimate',
        { params: { id }, body: { channels: chosen, message: message.trim() || null } },
        { label: `Send estimate to ${recipient.name}`, effects: [] },
      );
    },
    onSuccess: onQueued,
  });

  return {
    choices,
    hasChannel: chosen.length > 0,
    choose: (channel: Channel, on: boolean) =>
      setDeclined(on ? declined.filter((other) => other !== channel) : [...declined, channel]),
    message,
    setMessage,
    send: () => mutate(),
    sending: isPending,
    problem: error && errorMessage(error),
  };
}
