import type { Channel } from '@crm/domain/estimates/records';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Config } from '../config';
import { loadAdapter } from './load-adapter';

export interface Attachment {
  name: string;
  mime: string;
  bytes: Buffer;
}

export interface OutgoingMessage {
  senderName: string;
  replyTo: string | null;
  subject: string;
  text: string;
  /** For email alone, as are attachments. */
  html?: string;
  attachments?: Attachment[];
  optOutUrl?: string;
}

/** `retry` says whether the same message might get through later. */
export type Delivery = { status: 'sent' } | { status: 'failed'; reason: string; retry: boolean };

export interface Messenger {
  supports(channel: Channel): boolean;
  /** Resolves with "sent" only once the transport has accepted the message. */
  send(channel: Channel, to: string, message: OutgoingMessage): Promise<Delivery>;
}

export const noTransportReason: Record<Channel, string> = {
  email: 'This server is not set up to send email',
  sms: 'This server is not set up to send texts',
};

type Sender = (to: string, message: OutgoingMessage) => Promise<Delivery>;

const TIMEOUT = 20_000;

function smtpSender(url: string, mailFrom: string | undefined): Sender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: 3 * TIMEOUT,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const { username, hostname } = new URL(url);
  const login = decodeURIComponent(username);
  const [from] = addressparser(mailFrom ?? (login.includes('@') ? login : `no-reply@${hostname}`), {
    flatten: true,
  });

  return async (to, { senderName, replyTo, subject, text, html, attachments, optOutUrl }) => {
    try {
      await transport.sendMail({
        from: { name: from?.name || senderName, address: from?.address ?? '' },
        to: { name: '', address: to },
        replyTo: replyTo ?? undefined,
        subject,
        text,
        html,
        attachments: attachments?.map(({ name, mime, bytes }) => ({
          filename: name,
          contentType: mime,
          content: bytes,
        })),
        list: optOutUrl ? { unsubscribe: optOutUrl } : undefined,
      });
      return { status: 'sent' };
    } catch (error) {
      const { responseCode, response } = error as { responseCode?: number; response?: string };
      if (!responseCode)
        return { status: 'failed', reason: 'The mail server could not be reached', retry: true };
      return {
        status: 'failed',
        reason: `The mail server refused it: ${response}`,
        retry: responseCode < 500,
      };
    }
  };
}

function textSender(url: string): Sender {
  // fetch refuses an address with a password in it, so that moves to a header.
  const endpoint = new URL(url);
  const login = decodeURIComponent(`${endpoint.username}:${endpoint.password}`);
  const headers = new Headers({ 'content-type': 'application/json' });
  if (endpoint.username) headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
  endpoint.username = endpoint.password = '';

  return async (typed, { text }) => {
    const to = parsePhoneNumberFromString(typed, 'US');
    const body = JSON.stringify({ to: to?.isPossible() ? to.number : typed, text });
    const signal = AbortSignal.timeout(TIMEOUT);
    const response = await fetch(endpoint, {
      method: 'POST',
      headers,
      body,
      signal,
      redirect: 'manual',
    }).catch(() => null);
    if (!response) return { status: 'failed', reason: 'The text service could not be reached', retry: true };
    await response.body?.cancel();
    if (response.ok) return { status: 'sent' };
    const retry = response.status >= 500 || [408, 429].includes(response.status);
    return { status: 'failed', reason: `The text service answered ${response.status}`, retry };
  };
}

export async function createMessenger(
  config: Pick<Config, 'smtpUrl' | 'mailFrom' | 'smsUrl' | 'messengerModule'>,
): Promise<Messenger> {
  if (config.messengerModule)
    return loadAdapter<Messenger>('MESSENGER', config.messengerModule, ['supports', 'send']);
  const senders = {
    email: config.smtpUrl ? smtpSender(config.smtpUrl, config.mailFrom) : undefined,
    sms: config.smsUrl ? textSender(config.smsUrl) : undefined,
  };
  return {
    supports: (channel) => senders[channel] !== undefined,
    send: async (channel, to, message) =>
      senders[channel]?.(to, message) ?? {
        status: 'failed',
        reason: noTransportReason[channel],
        retry: false,
      },
  };
}
