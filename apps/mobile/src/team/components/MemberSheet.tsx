import { memberInput, type Member } from '@crm/domain/people/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { changedFields } from '@/components/changed-fields';
import { confirm } from '@/components/dialog';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { updateMember } from '../hooks/update-member';
import { RoleField } from './RoleField';

const memberForm = memberInput.omit({ active: true }).required({ role: true });

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const mayManage = useCan('team.manage');
  const { id, name, role, active } = member;
  const form = useForm({
    resolver: zodResolver(memberForm),
    defaultValues: { name, role, phone: member.phone ?? '', hourlyCost: member.hourlyCost ?? '' },
  });

  async function toggleActive() {
    const sure =
      !active ||
      (await confirm({
        title: `Deactivate ${name}?`,
        message:
          'They are clocked out, signed out everywhere, and taken off upcoming visits and open tasks. Their work and hours stay, and you can reactivate them later.',
        confirmLabel: 'Deactivate',
        destructive: true,
      }));
    const done = `${name} is ${active ? 'deactivated' : 'active again'}`;
    if (sure && (await attempt(() => updateMember(id, { active: !active }), done))) onClose();
  }

  return (
    <FormSheet
      title={name}
      form={form}
      onSave={(values) => updateMember(id, changedFields(member, values))}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label="Name" kind="name" required />
      <FormField control={form.control} name="phone" label="Phone" kind="phone" />
      <FormField
        control={form.control}
        name="hourlyCost"
        label="Hourly cost"
        kind="money"
        suffix="/ hr"
        hint="Counted in job profit. Time already costed keeps its rate. Only owners and managers see it."
      />
      {mayManage && (
        <>
          <Controller
            control={form.control}
            name="role"
            render={({ field, fieldState }) => (
              <RoleField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
            )}
          />
          <Button
            label={active ? 'Deactivate' : 'Reactivate'}
            variant={active ? 'dangerGhost' : 'ghost'}
            onPress={toggleActive}
          />
        </>
      )}
    </FormSheet>
  );
}
