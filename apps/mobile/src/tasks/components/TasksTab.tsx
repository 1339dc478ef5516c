import type { Job } from '@crm/domain/jobs/records';
import type { Task } from '@crm/domain/tasks/records';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { OlderRecordsNote } from '@/jobs/components/OlderRecordsNote';
import { useJobRecords } from '@/jobs/hooks/job-records';
import { useTeam } from '@/team/hooks/useTeam';
import { inTaskOrder } from '../task-order';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TasksTab({ job }: { job: Job }) {
  const { records, older } = useJobRecords('tasks', job);
  const tasks = inTaskOrder(records);
  const team = useTeam();
  const mayEdit = useCan('tasks.edit');
  const [sheet, setSheet] = useState<{ task?: Task } | null>(null);
  const add = { label: 'New task', icon: 'plus', onPress: () => setSheet({}) } as const;

  return (
    <>
      <OlderRecordsNote noun="tasks" older={older} />
      {tasks.length === 0 && !older.loading && (
        <EmptyState
          icon="checkbox-marked-outline"
          title="No tasks yet"
          message={mayEdit ? 'List what needs doing, and the crew ticks it off.' : 'The office adds them.'}
          action={mayEdit ? add : undefined}
        />
      )}
      {tasks.length > 0 && (
        <>
          {mayEdit && <Button {...add} />}
          <Card flush title={`${tasks.filter(({ done }) => done).length} of ${tasks.length} done`}>
            {tasks.map((task) => (
              <TaskRow
                key={task.id}
                task={task}
                hint={team.find(({ id }) => id === task.assigneeId)?.name}
                action={
                  mayEdit && (
                    <IconButton
                      icon="pencil-outline"
                      color="muted"
                      label={`Edit ${task.text}`}
                      onPress={() => setSheet({ task })}
                    />
                  )
                }
              />
            ))}
          </Card>
        </>
      )}
      {sheet && <TaskSheet job={job} task={sheet.task} onClose={() => setSheet(null)} />}
    </>
  );
}
