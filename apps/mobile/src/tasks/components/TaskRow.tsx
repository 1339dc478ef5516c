import type { Task } from '@crm/domain/tasks/records';
import type { ReactNode } from 'react';
import { attempt } from '@/components/attempt';
import { Checkbox } from '@/components/Checkbox';
import { PendingChip } from '@/components/PendingChip';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { makeStyles } from '@/theme/makeStyles';
import { changeTask } from '../hooks/task-actions';

interface TaskRowProps {
  task: Task;
  hint?: string;
  /** A button beside it. */
  action?: ReactNode;
  onTicked?: () => void;
}

export function TaskRow({ task, hint, action, onTicked }: TaskRowProps) {
  const styles = useStyles();

  async function tick(done: boolean) {
    if ((await attempt(() => changeTask(task, { done }))) && done) onTicked?.();
  }

  return (
    <Row style={styles.row}>
      <Stack grow gap="xs">
        <Checkbox label={task.text} hint={hint} value={task.done} onChange={tick} />
        <PendingChip collection="tasks" id={task.id} />
      </Stack>
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
