import type { Job } from '@crm/domain/jobs/records';
import { roleLabels } from '@crm/domain/permissions';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MemberChecklist } from '@/team/components/MemberChecklist';
import { useTeam } from '@/team/hooks/useTeam';
import { changeJob } from '../hooks/job-actions';

export function CrewCard({ job }: { job: Job }) {
  const team = useTeam();
  const manages = useCan('jobs.manage');
  const [chosen, setChosen] = useState<string[] | null>(null);
  const crew = team.filter(({ id }) => job.assignedMemberIds.includes(id));

  async function save(assignedMemberIds: string[]) {
    if (await attempt(() => changeJob(job, { assignedMemberIds }))) setChosen(null);
  }

  return (
    <Card
      title="Assigned"
      action={
        manages && (
          <Button
            label="Assign"
            icon="account-plus-outline"
            variant="ghost"
            size="small"
            onPress={() => setChosen(job.assignedMemberIds)}
          />
        )
      }
    >
      {crew.length === 0 && (
        <Text color="muted">Nobody yet. Field workers see a job once they are assigned to it.</Text>
      )}
      {crew.map(({ id, name, role }) => (
        <ListRow
          key={id}
          flush
          leading={<Avatar name={name} size={36} />}
          title={name}
          subtitle={roleLabels[role]}
        />
      ))}
      {chosen && (
        <Sheet
          title="Assign to this job"
          onClose={() => setChosen(null)}
          footer={<Button label="Save" onPress={() => save(chosen)} />}
        >
          <MemberChecklist value={chosen} onChange={setChosen} />
        </Sheet>
      )}
    </Card>
  );
}
