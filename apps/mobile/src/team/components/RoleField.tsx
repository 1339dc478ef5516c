import { roleLabels, roles, type Role } from '@crm/domain/permissions';
import { FieldFrame } from '@/components/FieldFrame';
import { Pills } from '@/components/Pills';

const options = roles.map((value) => ({ value, label: roleLabels[value] }));

const abilities: Record<Role, string> = {
  owner: 'Does everything, including billing, refunds and roles.',
  manager: 'Runs jobs, the schedule, estimates and invoices. No billing, refunds or roles.',
  sales: 'Works their own leads, estimates and jobs, and reads the pricebook.',
  field: 'Sees assigned jobs, takes photos, and logs time and expenses. Sees no prices.',
};

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
  error?: string;
}

export function RoleField({ value, onChange, error }: RoleFieldProps) {
  return (
    <FieldFrame label="Role" hint={abilities[value]} error={error}>
      <Pills label="Role" wrap options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
