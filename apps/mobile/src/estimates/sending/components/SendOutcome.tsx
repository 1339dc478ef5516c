import type { Estimate } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { Section } from '@/components/Section';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useMessageLog } from '@/messages/hooks/useMessageLog';
import { lastReply } from '@/offline/sync';
import { useRecipient } from '../../shared/useRecipient';
import { MessageResults } from './MessageResults';
import { PassLinkOn } from './PassLinkOn';

/** What really became of the send that has just reached the server. */
export function SendOutcome({ estimate }: { estimate: Estimate }) {
  const [reply] = useState(() => lastReply('sendEstimate', estimate.id));
  const { name } = useRecipient(estimate);
  const { messages: latest } = useMessageLog({ aboutId: estimate.id });
  const messages = (reply?.notifications ?? []).map(
    (sent) => latest?.find(({ id }) => id === sent.id) ?? sent,
  );
  const link = reply?.portalUrl ?? estimate.portalUrl;
  const isOnItsWay = messages.some(({ status }) => status === 'sent' || status === 'queued');

  return (
    <>
      {messages.length > 0 && <MessageResults messages={messages} />}
      {isOnItsWay ? (
        <Text color="muted">You’ll be told when {name} opens it, and when it is signed.</Text>
      ) : (
        <Banner tone="warning" message={`No message has gone to ${name} yet. Pass the link on from here.`} />
      )}
      {link ? (
        <Section title={isOnItsWay ? 'Also send it yourself' : 'Send it yourself'}>
          <PassLinkOn estimate={estimate} link={link} />
        </Section>
      ) : null}
    </>
  );
}
