import { limits } from '@crm/domain/limits';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { useIsWide } from '@/theme/useIsWide';
import type { PickerSearch } from './usePickerSearch';

export function PickerSearchBar({ search, inputRef }: { search: PickerSearch; inputRef?: Ref<TextInput> }) {
  // On a phone the keyboard's search key only puts the keyboard away, to show the results.
  const enterAdds = useIsWide() && { onSubmitEditing: search.submit, blurOnSubmit: false };
  return (
    <Row>
      <SearchField
        grow
        ref={inputRef}
        label="Search the pricebook"
        placeholder="Search, or type a new item"
        maxLength={limits.nameLength}
        value={search.query}
        onChangeText={search.setQuery}
        {...enterAdds}
      />
      <IconButton
        variant="secondary"
        icon="pencil-plus-outline"
        label="Type a new line"
        onPress={search.typeLine}
      />
    </Row>
  );
}
