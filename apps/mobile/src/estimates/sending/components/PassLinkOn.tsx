import type { Estimate } from '@crm/domain/estimates/records';
import { useCompany } from '@/session/company';
import { useRecipient } from '../../shared/useRecipient';
import { useMessage } from '../hooks/useSendForm';
import { LinkButtons } from './LinkButtons';

export function PassLinkOn({ estimate, link }: { estimate: Estimate; link: string }) {
  const recipient = useRecipient(estimate);
  const company = useCompany();
  const [message] = useMessage(estimate.id);
  const subject = `Estimate from ${company.name}: ${estimate.title}`;
  return <LinkButtons to={recipient} letter={{ subject, message, link }} />;
}
