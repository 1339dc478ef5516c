import { isOpen } from '@crm/domain/time/hours';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { getPending } from '@/offline/outbox';
import { useRecords } from '@/offline/records';
import { useWorkspace } from '@/offline/workspace';
import { useMember } from '@/session/company';
import { clockIn, clockOut } from './time-actions';

/** The signed-in member's own clock. */
export function useClock() {
  const { id } = useMember();
  const own = useRecords('timeEntries').filter(({ memberId }) => memberId === id);
  const refused = useWorkspace(() =>
    own.find((entry) => getPending('timeEntries', entry.id)?.state === 'attention'),
  );
  const refusal = useWorkspace(() => getPending('timeEntries', refused?.id)?.reason);
  // A clock-in that the server refused stays on the device, beside the one that it has.
  const opened = own.filter(isOpen);
  const open = opened.find((entry) => entry !== refused) ?? opened[0];

  const [failed, setFailed] = useState<{ message: string; openId?: string } | null>(null);
  const run = (action: Promise<void>) =>
    action.then(
      () => setFailed(null),
      (error: unknown) => setFailed({ message: errorMessage(error), openId: open?.id }),
    );

  return {
    own,
    open,
    /** Why the server turned down an earlier tap. */
    refusal,
    /** Why the last tap did nothing, for as long as the clock stays as it was. */
    problem: failed && failed.openId === open?.id ? failed.message : null,
    start: (jobId: string | null) => run(clockIn(jobId)),
    stop: () => open && run(clockOut(open)),
  };
}
