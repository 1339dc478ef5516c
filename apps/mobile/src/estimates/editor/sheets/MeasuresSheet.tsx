import type { Measure } from '@crm/domain/estimates/content';
import { slotLines } from '@crm/domain/estimates/editing/lines';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { countOf } from '@/components/count-of';
import type { SheetProps } from '../editing';
import { DoneSheet } from './DoneSheet';
import { describeMeasure, MeasureSheet } from './MeasureSheet';

export function MeasuresSheet({ content, dispatch, onClose, onRemoved }: SheetProps) {
  const [editing, setEditing] = useState<{ measure?: Measure } | null>(null);
  const lines = slotLines(content);
  const usesOf = ({ id }: Measure) => lines.filter(({ measured }) => measured?.measureId === id).length;

  function remove({ id, name }: Measure) {
    dispatch({ type: 'removeMeasure', measureId: id });
    onRemoved(name);
  }

  return (
    <DoneSheet title="Measurements" onClose={onClose}>
      <Text color="muted">
        Name a measurement once, and let lines take their quantity from it. Changing it updates every option.
      </Text>
      <View>
        {content.measures.map((measure) => (
          <ListRow
            key={measure.id}
            flush
            divider
            title={measure.name}
            subtitle={`${measure.formula} · used by ${countOf(usesOf(measure), 'line')}`}
            trailing={<Text variant="strong">{describeMeasure(measure)}</Text>}
            action={
              <IconButton
                icon="trash-can-outline"
                color="muted"
                label={`Remove ${measure.name}`}
                onPress={() => remove(measure)}
              />
            }
            onPress={() => setEditing({ measure })}
          />
        ))}
      </View>
      <Button variant="soft" icon="ruler" label="New measurement" onPress={() => setEditing({})} />
      {editing && (
        <MeasureSheet
          measure={editing.measure}
          content={content}
          dispatch={dispatch}
          onClose={() => setEditing(null)}
        />
      )}
    </DoneSheet>
  );
}
