import type { Job } from '@crm/domain/jobs/records';
import { roleLabels } from '@crm/domain/permissions';
import { mayAssignTask, taskForm } from '@crm/domain/tasks/records';
import type { Task } from '@crm/domain/tasks/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { DeleteButton } from '@/components/DeleteButton';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Select } from '@/components/Select';
import { useMember } from '@/session/company';
import { useTeam } from '@/team/hooks/useTeam';
import { addTask, changeTask, deleteTask } from '../hooks/task-actions';

/** Edits the task, or adds one. */
export function TaskSheet({ job, task, onClose }: { job: Job; task?: Task; onClose: () => void }) {
  const me = useMember();
  const form = useForm({
    resolver: zodResolver(taskForm),
    defaultValues: { text: task?.text ?? '', assigneeId: task?.assigneeId ?? null },
  });
  const assigneeId = useWatch({ control: form.control, name: 'assigneeId' });
  const assign = (id: string | null) => form.setValue('assigneeId', id, { shouldDirty: true });
  const people = useTeam()
    .filter(({ id, active }) => id === task?.assigneeId || (active && mayAssignTask(me, job, id)))
    .map(({ id, name, role }) => ({ value: id, label: name, detail: roleLabels[role] }));

  return (
    <FormSheet
      title={task ? 'Edit task' : 'New task'}
      form={form}
      onSave={(values) => (task ? changeTask(task, values) : addTask({ jobId: job.id, ...values }))}
      onClose={onClose}
    >
      <FormField control={form.control} name="text" label="Task" required multiline />
      <Select
        label="Assigned to"
        placeholder="Nobody"
        hint="It shows on their Today screen, and they can open this job."
        options={people}
        value={assigneeId}
        onChange={assign}
        onClear={() => assign(null)}
      />
      {task && (
        <DeleteButton
          noun="task"
          message="It will be gone from the job and from its assignee’s Today screen."
          onDelete={() => deleteTask(task).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
