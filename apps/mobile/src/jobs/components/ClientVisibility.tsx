import type { Permission } from '@crm/domain/permissions';
import { useCan } from '@/authorization/useCan';
import { IconLine } from '@/components/IconLine';
import { SwitchRow } from '@/components/SwitchRow';

interface ClientVisibilityProps {
  permission: Permission;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The switch that puts a photo or document in the portal. Those who may not use it read how it stands. */
export function ClientVisibility({ permission, value, onChange }: ClientVisibilityProps) {
  const standing = value ? 'The client sees it in their portal.' : 'Only your team sees it.';
  if (!useCan(permission))
    return <IconLine icon={value ? 'eye-outline' : 'eye-off-outline'} text={standing} />;
  return <SwitchRow label="Visible to client" hint={standing} value={value} onChange={onChange} />;
}
