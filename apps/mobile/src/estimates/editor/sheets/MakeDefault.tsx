import type { CompanySettings } from '@crm/domain/company/records';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { saveCompany } from '@/company/hooks/save-company';

interface MakeDefaultProps {
  settings: Partial<Pick<CompanySettings, 'taxes' | 'terms'>>;
  label?: string;
}

/** Keeps what was typed for this estimate as the company's default. */
export function MakeDefault({ settings, label = 'Use for new estimates too' }: MakeDefaultProps) {
  if (!useCan('settings')) return null;
  const save = () =>
    attempt(() => saveCompany(settings, 'Save the estimate defaults'), 'New estimates will start with this');
  return <Button size="small" variant="soft" icon="pin-outline" label={label} onPress={save} />;
}
