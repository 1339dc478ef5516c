import { useEffect } from 'react';
import { FormSheet } from '@/components/FormSheet';
import { LeadFields } from '@/leads/components/LeadFields';
import { addLead } from '@/leads/hooks/save-lead';
import { useLeadForm } from '@/leads/hooks/useLeadForm';

interface AddLeadSheetProps {
  /** What was searched for in vain. */
  name: string;
  onAdded: (leadId: string) => void;
  onClose: () => void;
}

export function AddLeadSheet({ name, onAdded, onClose }: AddLeadSheetProps) {
  const form = useLeadForm();
  useEffect(() => form.setValue('name', name), [form, name]);
  return (
    <FormSheet
      title="Add a lead"
      submitLabel="Save and continue"
      form={form}
      onSave={(values) => addLead(values).then(onAdded)}
      onClose={onClose}
    >
      <LeadFields form={form} autoFocus />
    </FormSheet>
  );
}
