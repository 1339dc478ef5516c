import type { Ref } from 'react';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { DestinationBar } from './DestinationBar';
import { PickerGrid } from './PickerGrid';
import { PickerSearchBar } from './PickerSearchBar';
import type { PickerProps } from './picking';
import { SuggestedAddOns } from './SuggestedAddOns';
import { usePickerSearch } from './usePickerSearch';

/** The pricebook beside the editor, on a wide screen. */
export function PickerPane({ searchRef, ...picker }: PickerProps & { searchRef: Ref<TextInput> }) {
  const styles = useStyles();
  const search = usePickerSearch(picker);
  const best = search.entries[0]?.name ?? search.query.trim();

  return (
    <View role="region" aria-label="Pricebook" style={styles.pane}>
      <Stack gap="xs" style={styles.top}>
        <PickerSearchBar {...search} inputRef={searchRef} onEnter={search.submit} />
        <DestinationBar {...picker} />
        {search.isSearching && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            Enter adds “{best}”
          </Text>
        )}
      </Stack>
      <PickerGrid search={search} dispatch={picker.dispatch} to={picker.to} tileWidth={148} />
      <SuggestedAddOns {...picker} style={styles.bottom} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  pane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border, backgroundColor: colors.card },
  top: { paddingHorizontal: space.lg, paddingTop: space.md },
  bottom: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
