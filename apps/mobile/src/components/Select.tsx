import { useState } from 'react';
import { View } from 'react-native';
import type { Choice } from './choice';
import type { FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { matchesQuery } from './matches-query';
import { PickerBox } from './PickerBox';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_ABOVE = 9;
const SHOWN_AT_MOST = 50;

interface SelectProps<Value extends string> extends FieldFrameProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string>(props: SelectProps<Value>) {
  const { options, value, onChange, placeholder = 'Choose', ...box } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        shown={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setOpen(true)}
        {...box}
      />
      {open && (
        <OptionSheet
          {...props}
          onClose={() => setOpen(false)}
          onChange={(chosen) => {
            setOpen(false);
            onChange(chosen);
          }}
        />
      )}
    </>
  );
}

export function OptionSheet<Value extends string>(props: SelectProps<Value> & { onClose: () => void }) {
  const { label, options, value, onChange, onClose } = props;
  const [query, setQuery] = useState('');
  const searchable = options.length > SEARCH_ABOVE;
  const found = options.filter((option) => matchesQuery(query, [option.label, option.detail]));

  return (
    <Sheet
      title={label}
      tall={searchable}
      header={searchable && <SearchField value={query} onChangeText={setQuery} placeholder="Search" />}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={label}>
        {found.slice(0, SHOWN_AT_MOST).map((option) => (
          <ListRow
            key={option.value}
            flush
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.detail}
            icon={option.icon}
            trailing={option.value === value && <Icon name="check" color="brandText" />}
            chevron={false}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {found.length === 0 && <Text color="muted">Nothing matches. Try fewer letters.</Text>}
      {found.length > SHOWN_AT_MOST && (
        <Text color="muted">Search to find the other {found.length - SHOWN_AT_MOST}.</Text>
      )}
    </Sheet>
  );
}
