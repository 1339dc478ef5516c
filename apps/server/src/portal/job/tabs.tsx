import type { Letterhead } from '@crm/domain/estimates/client-document';
import { isUnpaid } from '@crm/domain/invoices/records';
import type { JobView } from '@crm/domain/jobs/client-view';
import type { PortalTab } from '../page/Frame';
import { awaitingAnswer, ChangesTab } from './ChangesTab';
import { DocumentsTab } from './DocumentsTab';
import { InvoicesTab } from './InvoicesTab';
import { PhotosTab } from './PhotosTab';
import { ProgressTab } from './ProgressTab';

export function jobTabs(job: JobView, company: Letterhead, token: string): PortalTab[] {
  const { photos, documents } = job;
  const tabs = [
    { id: 'progress', label: 'Progress', content: <ProgressTab job={job} company={company} /> },
    photos.length > 0 && {
      id: 'photos',
      label: 'Photos',
      content: <PhotosTab photos={photos} timezone={company.timezone} />,
    },
    documents.length > 0 && {
      id: 'documents',
      label: 'Documents',
      content: <DocumentsTab documents={documents} timezone={company.timezone} />,
    },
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
  return tabs.filter((tab) => tab !== false);
}
