import { formatInstant } from '@crm/domain/calendar';
import { changesBetween } from '@crm/domain/estimates/changes';
import type { Estimate } from '@crm/domain/estimates/records';
import { errorMessage } from '@/api/errors';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { Loading } from '@/components/Loading';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import { useRevisions } from '../hooks/useEstimateLife';

/** Each revision against the one before it, and unsent edits against the last. */
export function Revisions({ estimate }: { estimate: Estimate }) {
  const { timezone } = useCompany();
  const { content } = useEstimateDraft(estimate.id);
  const { data: revisions, error, refetch } = useRevisions(estimate);
  if (!revisions) return error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <Loading />;
  const last = revisions.at(-1);

  const cards = revisions.map(({ revision, sentAt, content: sent }, index) => {
    const before = revisions[index - 1];
    const changes = before ? changesBetween(before.content, sent) : ['The first version'];
    return (
      <Changes
        key={revision}
        title={`Revision ${revision}`}
        when={formatInstant(sentAt, timezone)}
        changes={changes}
      />
    );
  });

  return (
    <>
      {last && estimate.hasUnsentChanges && (
        <Changes
          title="Not sent yet"
          when={`The client still sees revision ${last.revision}`}
          changes={changesBetween(last.content, {
            ...content,
            expiresAt: content.expiresAt ?? last.content.expiresAt,
          })}
        />
      )}
      {cards.reverse()}
    </>
  );
}

function Changes({ title, when, changes }: { title: string; when: string; changes: string[] }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {when}
        </Text>
      </Row>
      <Stack gap="xs">
        {(changes.length > 0 ? changes : ['No change to the work or its prices']).map((change, index) => (
          <Text key={index} color="muted">
            {change}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
