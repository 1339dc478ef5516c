import { limits } from '@crm/domain/limits';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import type { PickerSearch } from './usePickerSearch';

interface PickerSearchBarProps extends Pick<PickerSearch, 'query' | 'setQuery' | 'typeLine'> {
  inputRef?: Ref<TextInput>;
  /** For a real keyboard. On a phone the search key only puts the keyboard away, to show the results. */
  onEnter?: () => void;
}

export function PickerSearchBar({ query, setQuery, typeLine, inputRef, onEnter }: PickerSearchBarProps) {
  return (
    <Row>
      <SearchField
        grow
        ref={inputRef}
        label="Search the pricebook"
        placeholder="Search, or type a new item"
        maxLength={limits.nameLength}
        value={query}
        onChangeText={setQuery}
        blurOnSubmit={!onEnter}
        onSubmitEditing={onEnter}
      />
      <IconButton variant="secondary" icon="pencil-plus-outline" label="Type a new line" onPress={typeLine} />
    </Row>
  );
}
