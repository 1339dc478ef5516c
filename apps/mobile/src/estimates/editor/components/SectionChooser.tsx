import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Pills } from '@/components/Pills';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';

const NONE = '';

interface SectionChooserProps {
  names: string[];
  value: string | null;
  autoFocus?: boolean;
  onChange: (section: string | null) => void;
}

export function SectionChooser({ names, value, autoFocus, onChange }: SectionChooserProps) {
  const [typed, setTyped] = useState('');
  const offered = value === null || names.includes(value) ? names : [...names, value];

  function add() {
    const name = typed.trim();
    if (name === '') return;
    setTyped('');
    onChange(names.find((other) => other.toLowerCase() === name.toLowerCase()) ?? name);
  }

  return (
    <Stack gap="xs">
      <Row align="flex-end">
        <Field
          grow
          label="Section"
          autoFocus={autoFocus}
          placeholder="A new one, such as Kitchen"
          maxLength={limits.nameLength}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={add}
          onBlur={add}
        />
        {typed.trim() !== '' && (
          <IconButton variant="primary" icon="check" label="Use this section" onPress={add} />
        )}
      </Row>
      {offered.length > 0 && (
        <Pills
          wrap
          label="Sections"
          options={[
            { value: NONE, label: 'No section' },
            ...offered.map((name) => ({ value: name, label: name })),
          ]}
          value={value ?? NONE}
          onChange={(chosen) => onChange(chosen === NONE ? null : chosen)}
        />
      )}
    </Stack>
  );
}
