import type { Lead } from '@crm/domain/people/leads';
import { useState } from 'react';
import { FormSheet } from '@/components/FormSheet';
import { changeLead } from '../hooks/save-lead';
import { useLeadForm } from '../hooks/useLeadForm';
import { LeadFields } from './LeadFields';

export function EditLeadSheet({ lead, onClose }: { lead: Lead; onClose: () => void }) {
  const [asOpened] = useState(lead);
  const form = useLeadForm(asOpened);
  return (
    <FormSheet
      title="Edit lead"
      form={form}
      onSave={(values) => changeLead(asOpened, values)}
      onClose={onClose}
    >
      <LeadFields form={form} />
    </FormSheet>
  );
}
