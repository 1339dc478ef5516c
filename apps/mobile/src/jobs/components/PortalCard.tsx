import { portalTabUrl } from '@crm/domain/jobs/portal-tabs';
import type { PortalTab } from '@crm/domain/jobs/portal-tabs';
import type { Job } from '@crm/domain/jobs/records';
import { useOnline } from '@/api/connection';
import { rebaseUrl } from '@/api/server';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialog';
import { openInBrowser } from '@/components/open-in-browser';
import { LinkButtons } from '@/estimates/sending/components/LinkButtons';
import { revokePortalLink } from '../hooks/job-actions';
import { useClientOf } from '../hooks/useJobs';

interface PortalCardProps {
  job: Job;
  /** The tab that the link opens, and what a message from this device says. Left out, it is about the job. */
  about?: { tab: PortalTab; subject: string; message: string };
}

/** The client's link: open it, or pass it on from this device, which needs no mail server. */
export function PortalCard({ job, about }: PortalCardProps) {
  const client = useClientOf(job);
  const online = useOnline();
  if (!job.portalUrl) return null;
  const { tab, subject, message } = about ?? {
    tab: 'progress',
    subject: job.title,
    message: `Follow “${job.title}” here:`,
  };
  const link = portalTabUrl(job.portalUrl, tab);

  async function revoke() {
    const agreed = await confirm({
      title: 'Revoke the portal link?',
      message: 'Links already sent stop working. You get a new one to pass to the client.',
      confirmLabel: 'Revoke link',
      destructive: true,
    });
    if (agreed) await attempt(() => revokePortalLink(job), 'The portal has a new link');
  }

  return (
    <Card
      title="Client portal"
      action={
        <Button
          label="Open in the portal"
          icon="open-in-new"
          variant="ghost"
          size="small"
          disabled={!online}
          onPress={() => attempt(() => openInBrowser(rebaseUrl(link)))}
        />
      }
    >
      <LinkButtons to={client} letter={{ subject, message, link }} />
      {!about && (
        <Button label="Revoke link" variant="dangerGhost" size="small" disabled={!online} onPress={revoke} />
      )}
    </Card>
  );
}
