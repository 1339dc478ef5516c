import type { Letterhead } from '@crm/domain/estimates/client-document';
import { isUnpaid } from '@crm/domain/invoices/records';
import type { JobView } from '@crm/domain/jobs/client-view';
import type { PortalTab } from '../page/Frame';
import { awaitingAnswer, ChangesTab } from './ChangesTab';
import { InvoicesTab } from './InvoicesTab';
import { ProgressTab } from './ProgressTab';

export function jobTabs(job: JobView, company: Letterhead, token: string): PortalTab[] {
  return [
    { id: 'progress', label: 'Progress', content: <ProgressTab job={job} company={company} /> },
    {
      id: 'changes',
      label: 'Changes',
      badge: awaitingAnswer(job).length,
      content: <ChangesTab job={job} company={company} />,
    },
    {
      id: 'invoices',
      label: 'Invoices',
      badge: job.invoices.filter(({ status }) => isUnpaid(status)).length,
      content: <InvoicesTab job={job} company={company} token={token} />,
    },
  ];
}
