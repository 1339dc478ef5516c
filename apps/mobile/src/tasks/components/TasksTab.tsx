import type { Job } from '@crm/domain/jobs/records';
import type { Task } from '@crm/domain/tasks/records';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { useTeam } from '@/jobs/hooks/useJobs';
import { useTasks } from '../hooks/useTasks';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

export function TasksTab({ job }: { job: Job }) {
  const tasks = useTasks(({ jobId }) => jobId === job.id);
  const team = useTeam();
  const mayEdit = useCan('tasks.edit');
  const [sheet, setSheet] = useState<{ task?: Task } | null>(null);
  const add = { label: 'New task', icon: 'plus', onPress: () => setSheet({}) } as const;

  return (
    <>
      {tasks.length === 0 ? (
        <EmptyState
          icon="checkbox-marked-outline"
          title="No tasks yet"
          message={mayEdit ? 'List what needs doing, and the crew ticks it off.' : 'The office adds them.'}
          action={mayEdit ? add : undefined}
        />
      ) : (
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
