import { formatMoney } from '@crm/domain/money';
import type { Member } from '@crm/domain/people/members';
import { roleLabels } from '@crm/domain/permissions';
import { useState } from 'react';
import { useOnline } from '@/api/connection';
import { useCan } from '@/authorization/useCan';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { OfflineNote } from '@/components/OfflineNote';
import { Screen } from '@/components/Screen';
import { syncNow } from '@/offline/sync';
import { InviteSheet } from '../components/InviteSheet';
import { MemberSheet } from '../components/MemberSheet';
import { OpenInvites } from '../components/OpenInvites';
import { useTeam } from '../hooks/useTeam';

export function TeamScreen() {
  const members = useTeam();
  const mayManage = useCan('team.manage');
  const online = useOnline();
  const [inviting, setInviting] = useState(false);
  const [editing, setEditing] = useState<Member | null>(null);

  return (
    <Screen
      title="Team"
      onRefresh={syncNow}
      footer={
        mayManage && (
          <>
            <Button
              label="Invite someone"
              icon="account-plus-outline"
              disabled={!online}
              onPress={() => setInviting(true)}
            />
            <OfflineNote />
          </>
        )
      }
    >
      <Card flush>
        {members.map((member, index) => (
          <ListRow
            key={member.id}
            divider={index > 0}
            leading={<Avatar name={member.name} size={40} />}
            title={member.name}
            subtitle={`${member.email}\n${member.hourlyCost ? `${formatMoney(member.hourlyCost)} / hr` : 'No hourly cost'}`}
            trailing={
              member.active ? (
                <Chip label={roleLabels[member.role]} tone="info" />
              ) : (
                <Chip label="Deactivated" />
              )
            }
            onPress={() => setEditing(member)}
          />
        ))}
      </Card>
      {mayManage && <OpenInvites />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {editing && <MemberSheet member={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
