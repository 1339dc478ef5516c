import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';

const named = z.object({ name: f.requiredText('Enter a name') });

interface NameSheetProps {
  title: string;
  label: string;
  confirmLabel: string;
  initial: string;
  hint?: string;
  onName: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for one name. */
export function NameSheet({ title, confirmLabel, initial, onName, onClose, ...field }: NameSheetProps) {
  const form = useForm({ resolver: zodResolver(named), defaultValues: { name: initial } });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={confirmLabel}
      onSave={async ({ name }) => onName(name)}
      onClose={onClose}
    >
      <FormField {...field} control={form.control} name="name" autoFocus selectTextOnFocus />
    </FormSheet>
  );
}
