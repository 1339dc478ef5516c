import { dayIn, formatDay } from '@crm/domain/calendar';
import { roleLabels } from '@crm/domain/permissions';
import { errorMessage } from '@/api/errors';
import { attempt } from '@/components/attempt';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialog';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useCompany } from '@/session/company';
import { useInvites, useWithdrawInvite } from '../hooks/useInvites';

export function OpenInvites() {
  const { timezone } = useCompany();
  const { data, error, refetch } = useInvites();
  const { mutateAsync } = useWithdrawInvite();

  async function withdraw(id: string, email: string) {
    const question = { title: 'Withdraw this invitation?', message: `The link for ${email} stops working.` };
    if (await confirm({ ...question, confirmLabel: 'Withdraw', destructive: true })) {
      await attempt(() => mutateAsync(id), 'Invitation withdrawn');
    }
  }

  if (error && !data)
    return (
      <ErrorState title="Open invitations didn’t load" message={errorMessage(error)} onRetry={refetch} />
    );
  if (!data?.items.length) return null;

  return (
    <Card flush title="Open invitations">
      {data.items.map(({ id, email, role, expiresAt }) => (
        <ListRow
          key={id}
          divider
          icon="email-fast-outline"
          tone="neutral"
          title={email}
          subtitle={`${roleLabels[role]} · expires ${formatDay(dayIn(expiresAt, timezone), 'MMM D')}`}
          action={
            <IconButton
              icon="close"
              color="muted"
              label={`Withdraw the invitation of ${email}`}
              onPress={() => withdraw(id, email)}
            />
          }
        />
      ))}
    </Card>
  );
}
