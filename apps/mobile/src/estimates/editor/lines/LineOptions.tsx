import { holds } from '@crm/domain/estimates/editing/lines';
import { optionName } from '@crm/domain/estimates/warnings';
import { formatMoney } from '@crm/domain/money';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { toast } from '@/components/toast';
import { newId } from '@/offline/ids';
import { useCatalogue } from '@/pricebook/hooks/useCatalogue';
import type { LineFieldsProps } from './LinePriceFields';

interface LineOptionsProps extends LineFieldsProps {
  /** The option in view. */
  optionId: string;
  /** The line was replaced by another. */
  onReplace: (lineId: string) => void;
}

/** Which options hold a line, and its level when it came from a set. */
export function LineOptions({ line, content, dispatch, optionId, onReplace }: LineOptionsProps) {
  const set = useCatalogue().byId.get(line.level?.setId ?? '');
  const lineId = line.id;
  const options = content.options.map((option, index) => ({
    id: option.id,
    name: optionName(option, index),
    held: holds(option, lineId),
  }));
  const holders = options.filter(({ held }) => held);
  const own = holders.find(({ id }) => id === optionId) ?? holders[0];
  if (!own) return null;

  function toggle({ id, held }: (typeof options)[number]) {
    if (held && holders.length === 1)
      toast.info('A line needs at least one option. Remove the line instead.');
    else dispatch({ type: 'setHeld', lineId, optionId: id, held: !held });
  }

  return (
    <>
      {set?.kind === 'levels' && set.levels.length > 1 && (
        <Select
          label={options.length > 1 ? `Level in ${own.name}` : 'Level'}
          options={set.levels.map(({ item }) => ({
            value: item.id,
            label: item.name,
            detail: formatMoney(item.price),
          }))}
          value={line.pricebookItemId}
          onChange={(itemId) => {
            if (itemId === line.pricebookItemId) return;
            const id = newId();
            const index = set.levels.findIndex(({ item }) => item.id === itemId);
            dispatch({ type: 'swapLevel', lineId, optionId: own.id, entry: set, index, id });
            onReplace(id);
          }}
        />
      )}
      {options.length > 1 && (
        <FieldFrame
          label="In options"
          hint={holders.length > 1 ? 'One shared line: a change here shows in each of them.' : undefined}
        >
          <Row wrap style={{ rowGap: 0 }}>
            {options.map((option) => (
              <Pill
                key={option.id}
                role="checkbox"
                label={option.name}
                icon={option.held ? 'check' : 'plus'}
                aria-checked={option.held}
                filled={option.held}
                onPress={() => toggle(option)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      {options.length > 1 && (holders.length > 1 || (line.level && line.level.groupId !== lineId)) && (
        <Button
          size="small"
          variant="secondary"
          icon="call-split"
          label={holders.length > 1 ? `Split off for ${own.name} only` : 'Give this level its own quantity'}
          onPress={() => {
            const id = newId();
            dispatch({ type: 'splitOff', lineId, optionId: own.id, id });
            onReplace(id);
          }}
        />
      )}
    </>
  );
}
