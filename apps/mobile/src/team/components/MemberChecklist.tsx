import { roleLabels } from '@crm/domain/permissions';
import { useState } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { useTeam } from '../hooks/useTeam';

interface MemberChecklistProps {
  value: readonly string[];
  /** Shown in place of a member's role. */
  noteOf?: (memberId: string) => string | undefined;
  onChange: (memberIds: string[]) => void;
}

/** Someone who has been deactivated is listed only if they were ticked to begin with. */
export function MemberChecklist({ value, noteOf, onChange }: MemberChecklistProps) {
  const [asOpened] = useState(value);
  return useTeam()
    .filter(({ id, active }) => active || asOpened.includes(id))
    .map(({ id, name, role }) => (
      <Checkbox
        key={id}
        label={name}
        hint={noteOf?.(id) ?? roleLabels[role]}
        value={value.includes(id)}
        onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
      />
    ));
}
