import { formatMinutes, minutesWorked } from '@crm/domain/time/hours';
import type { Period } from '@crm/domain/time/hours';
import type { TimeEntry } from '@crm/domain/time/records';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useTeam } from '@/team/hooks/useTeam';

interface PeopleCardProps {
  entries: readonly TimeEntry[];
  period?: Period;
  onPick?: (memberId: string) => void;
}

/** The total of each member who has time among the entries. */
export function PeopleCard({ entries, period, onPick }: PeopleCardProps) {
  const people = useTeam().flatMap(({ id, name }) => {
    const theirs = entries.filter(({ memberId, removed }) => memberId === id && !removed);
    return theirs.length > 0 ? [{ id, name, total: formatMinutes(minutesWorked(theirs, period)) }] : [];
  });
  if (people.length === 0) return null;
  return (
    <Card flush title="By person">
      {people.map(({ id, name, total }) => (
        <ListRow
          key={id}
          divider
          leading={<Avatar name={name} size={32} />}
          title={name}
          aria-label={`${name}, ${total}`}
          trailing={<Text variant="strong">{total}</Text>}
          onPress={onPick && (() => onPick(id))}
        />
      ))}
    </Card>
  );
}
