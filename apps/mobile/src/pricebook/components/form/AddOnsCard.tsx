import { MOST_ADD_ONS } from '@crm/domain/pricebook/records';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCatalogue } from '../../hooks/useCatalogue';
import { EntryRow } from '../EntryRow';
import { PartChooser } from './PartChooser';

interface AddOnsCardProps {
  itemId: string;
  ids: string[];
  onChange: (ids: string[]) => void;
}

export function AddOnsCard({ itemId, ids, onChange }: AddOnsCardProps) {
  const { byId } = useCatalogue();
  const [choosing, setChoosing] = useState(false);
  const addOns = ids.flatMap((id) => byId.get(id) ?? []);

  return (
    <Card title="Suggested add-ons">
      <Text color="muted">
        Once this item is on an estimate, these are offered as extras that the client may tick.
      </Text>
      {addOns.length > 0 && (
        <View>
          {addOns.map((entry, index) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              divider={index > 0}
              action={
                <IconButton
                  icon="close"
                  label={`Remove ${entry.name}`}
                  color="muted"
                  onPress={() => onChange(ids.filter((id) => id !== entry.id))}
                />
              }
            />
          ))}
        </View>
      )}
      <Button label="Choose add-ons" icon="plus" variant="soft" onPress={() => setChoosing(true)} />
      {choosing && (
        <PartChooser
          title="Suggested add-ons"
          chosenIds={ids}
          max={MOST_ADD_ONS}
          exceptId={itemId}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
