import type { CompanySettings } from '@crm/domain/company/records';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { toast } from '@/components/toast';
import { saveCompany } from '@/company/hooks/useSaveCompany';
import { reportFailure } from '../../shared/report-failure';

interface MakeDefaultProps {
  settings: Partial<Pick<CompanySettings, 'taxes' | 'terms'>>;
  label?: string;
}

/** Keeps what was typed for this estimate as the company's default. */
export function MakeDefault({ settings, label = 'Use for new estimates too' }: MakeDefaultProps) {
  if (!useCan('settings')) return null;

  function save() {
    saveCompany(settings, 'Save the estimate defaults').then(
      () => toast.success('New estimates will start with this'),
      reportFailure,
    );
  }

  return <Button size="small" variant="soft" icon="pin-outline" label={label} onPress={save} />;
}
