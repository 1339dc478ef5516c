import type { Task } from '@crm/domain/tasks/records';
import { router } from 'expo-router';
import { attempt } from '@/components/attempt';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { toast } from '@/components/toast';
import { useJobs } from '@/jobs/hooks/useJobs';
import { useRecords } from '@/offline/records';
import { useMember } from '@/session/company';
import { TaskRow } from '@/tasks/components/TaskRow';
import { changeTask } from '@/tasks/hooks/task-actions';
import { inTaskOrder } from '@/tasks/task-order';

/** A ticked task leaves this list, so its toast can bring it back. */
function offerUndo(task: Task) {
  const undo = () => attempt(() => changeTask({ ...task, done: true }, { done: false }));
  toast.success('Task done', { action: { label: 'Undo', onPress: undo } });
}

export function OpenTasksCard() {
  const me = useMember();
  const liveJobs = useJobs().filter(({ status }) => status !== 'cancelled');
  const titles = new Map(liveJobs.map(({ id, title }) => [id, title]));
  const tasks = inTaskOrder(
    useRecords('tasks').filter(
      ({ done, assigneeId, jobId }) => !done && assigneeId === me.id && titles.has(jobId),
    ),
  );

  return (
    <Card flush title="Open tasks">
      {tasks.length === 0 && (
        <ListRow
          divider
          icon="check-all"
          tone="neutral"
          title="Nothing to tick off"
          subtitle="Tasks that are assigned to you show here."
        />
      )}
      {tasks.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          hint={titles.get(task.jobId)}
          onTicked={() => offerUndo(task)}
          action={
            <IconButton
              icon="chevron-right"
              color="faint"
              label={`Open the job of ${task.text}`}
              onPress={() => router.push(`/jobs/${task.jobId}?tab=tasks`)}
            />
          }
        />
      ))}
    </Card>
  );
}
