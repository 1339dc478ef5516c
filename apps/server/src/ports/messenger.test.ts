import { startMailbox } from '@crm/testkit/mailbox';
import { describeMessenger } from '@crm/testkit/messenger-contract';
import { afterAll } from 'vitest';
import { readConfig } from '../config';
import { createMessenger } from './messenger';

const { env, emails, texts, setDown, close } = await startMailbox();
const messenger = await createMessenger(readConfig(env));
afterAll(close);

describeMessenger('SMTP and the text endpoint', ['email', 'sms'], () => ({
  messenger,
  setDown,
  received: (channel) => (channel === 'email' ? emails : texts),
}));
