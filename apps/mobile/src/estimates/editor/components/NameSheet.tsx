import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';

interface NameSheetProps {
  title: string;
  label: string;
  confirmLabel: string;
  initial?: string;
  placeholder?: string;
  hint?: string;
  /** Resolve to false to stay open. */
  onName: (name: string) => unknown;
  onClose: () => void;
}

/** Asks for one name. */
export function NameSheet({ title, confirmLabel, initial = '', onName, onClose, ...field }: NameSheetProps) {
  const [name, setName] = useState(initial);
  const [problem, setProblem] = useState<string | null>(null);

  async function submit() {
    if (name.trim() === '') return setProblem('Enter a name');
    try {
      const outcome = await onName(name.trim());
      if (outcome !== false) onClose();
    } catch (error) {
      setProblem(errorMessage(error));
    }
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={confirmLabel} onPress={submit} />}>
      <Field
        {...field}
        autoFocus
        selectTextOnFocus
        maxLength={limits.nameLength}
        value={name}
        error={problem}
        onChangeText={(typed) => {
          setName(typed);
          setProblem(null);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
