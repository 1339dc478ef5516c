import { Banner } from '@/components/Banner';
import { useTransports } from '@/estimates/sending/hooks/useTransports';

/** Says which kinds of message this server has no way to send. */
export function TransportNote() {
  const transports = useTransports();
  if (transports.email && transports.sms) return null;

  const missing = [!transports.email && 'email (SMTP_URL)', !transports.sms && 'texts (SMS_URL)'].filter(
    Boolean,
  );
  return (
    <Banner
      tone={missing.length === 1 ? 'neutral' : 'warning'}
      message={`This server isn’t set up to send ${missing.join(' or ')}. Whoever runs it can add that in its settings.`}
    />
  );
}
