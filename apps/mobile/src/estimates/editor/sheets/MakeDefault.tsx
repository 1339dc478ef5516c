import type { CompanySettings } from '@crm/domain/company/records';
import { errorMessage } from '@/api/errors';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { toast } from '@/components/toast';
import { useSaveCompany } from '../../settings/hooks/useSaveCompany';

interface MakeDefaultProps {
  settings: Partial<Pick<CompanySettings, 'taxes' | 'terms'>>;
  label?: string;
}

/** Keeps what was typed for this estimate as the company's default. */
export function MakeDefault({ settings, label = 'Use for new estimates too' }: MakeDefaultProps) {
  const saveCompany = useSaveCompany();
  if (!useCan('settings')) return null;

  function save() {
    saveCompany(settings).then(
      () => toast.success('New estimates will start with this'),
      (error: unknown) => toast.error(errorMessage(error)),
    );
  }

  return <Button size="small" variant="soft" icon="pin-outline" label={label} onPress={save} />;
}
