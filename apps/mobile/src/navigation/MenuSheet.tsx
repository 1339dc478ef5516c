import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { matchesQuery } from '@/components/matches-query';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { destinationsFor, tabsFor, type Destination } from './destinations';
import { openDestination } from './open-destination';
import { useRole } from './useRole';

export function MenuSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const role = useRole();
  const [query, setQuery] = useState('');
  const all = destinationsFor(role);
  const tabs = tabsFor(role);
  const beyondTabs = all.filter((place) => place.group === 'main' && !tabs.includes(place));
  const found = all.filter(({ label, about }) => matchesQuery(query, [label, about]));

  function open({ path }: Destination) {
    onClose();
    openDestination(path);
  }

  return (
    <Sheet
      title="Menu"
      header={<SearchField value={query} onChangeText={setQuery} placeholder="Search screens and settings" />}
      onClose={onClose}
    >
      {query.trim() === '' ? (
        <View style={styles.grid}>
          {beyondTabs.map((place) => (
            <Touchable
              key={place.path}
              aria-label={place.label}
              style={styles.cell}
              onPress={() => open(place)}
            >
              <View style={[styles.circle, { backgroundColor: tones[place.tone].fill }]}>
                <Icon name={place.icon} size={26} tint={tones[place.tone].text} />
              </View>
              <Text variant="strong" align="center">
                {place.label}
              </Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <View>
          {found.map((place) => (
            <ListRow
              key={place.path}
              flush
              title={place.label}
              subtitle={place.about}
              icon={place.icon}
              tone={place.tone}
              onPress={() => open(place)}
            />
          ))}
          {found.length === 0 && <Text color="muted">No screen matches. Try another word.</Text>}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', alignItems: 'center', gap: 6, paddingVertical: space.sm },
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
