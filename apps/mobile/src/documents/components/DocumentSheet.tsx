import { documentInput } from '@crm/domain/documents/records';
import type { JobDocument } from '@crm/domain/documents/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { DeleteButton } from '@/components/DeleteButton';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { RefusedBanner } from '@/components/RefusedBanner';
import { ClientVisibility } from '@/jobs/components/ClientVisibility';
import { changeDocument, deleteDocument } from '../hooks/document-actions';

const details = documentInput.pick({ name: true, clientVisible: true }).required();

export function DocumentSheet({ document, onClose }: { document: JobDocument; onClose: () => void }) {
  const { id, name, clientVisible, priced } = document;
  const form = useForm({ resolver: zodResolver(details), defaultValues: { name, clientVisible } });
  return (
    <FormSheet
      title="Edit document"
      form={form}
      onSave={(values) => changeDocument(document, values)}
      onClose={onClose}
    >
      <RefusedBanner collection="documents" id={id} />
      <FormField control={form.control} name="name" label="Name" autoComplete="off" required />
      <Controller
        control={form.control}
        name="clientVisible"
        render={({ field: { value, onChange } }) => (
          <ClientVisibility permission="documents.visibility" value={value} onChange={onChange} />
        )}
      />
      {priced && (
        <Banner message="This is an estimate, contract or invoice, so field workers don’t see it." />
      )}
      <DeleteButton
        noun="document"
        message="It will be gone from the job and from the client’s portal."
        onDelete={() => deleteDocument(document).then(onClose)}
      />
    </FormSheet>
  );
}
