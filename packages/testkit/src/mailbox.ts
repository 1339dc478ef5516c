// A real SMTP server and a text endpoint on loopback, which keep what they are sent.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import type { ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface Mail extends Pick<ParsedMail, 'attachments' | 'headers'> {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export async function startMailbox() {
  const emails: Mail[] = [];
  const texts: { to: string; text: string }[] = [];
  const state = { isDown: false };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) =>
      done(state.isDown ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments, headers }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        emails.push({ to, subject, text, html: html || '', attachments, headers });
        done();
      }, done);
    },
  });
  const sms = createServer(async (request, response) => {
    const text = (await json(request)) as (typeof texts)[number];
    if (!state.isDown) texts.push(text);
    response.writeHead(state.isDown ? 503 : 200, { connection: 'close' }).end();
  });
  const listeners = [smtp.listen(0, '127.0.0.1'), sms.listen(0, '127.0.0.1')];
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const [smtpPort, smsPort] = listeners.map((listener) => (listener.address() as AddressInfo).port);

  return {
    emails,
    texts,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'office@example.com',
      SMS_URL: `http://127.0.0.1:${smsPort}/`,
    },
    setDown: (isDown: boolean) => void (state.isDown = isDown),
    async close() {
      await Promise.all([
        new Promise<void>((done) => smtp.close(done)),
        new Promise((done) => sms.close(done)),
      ]);
    },
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
