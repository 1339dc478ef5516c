import { optionName } from '@crm/domain/estimates/warnings';
import { limits } from '@crm/domain/limits';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FieldFrame } from '@/components/FieldFrame';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { newId } from '@/offline/ids';
import { EditedPhotos } from '../components/EditedPhotos';
import type { SheetProps } from '../editing';
import { DoneSheet } from './DoneSheet';

export function OptionSheet({ content, dispatch, option, show, onClose, onRemoved }: SheetProps) {
  const { options, recommendedOptionId } = content;
  const optionId = option.id;
  const position = options.indexOf(option);

  function add(copyOf: string | null) {
    const id = newId();
    dispatch({ type: 'addOption', id, copyOf });
    show({ place: 'option', optionId: id });
  }

  function remove() {
    dispatch({ type: 'removeOption', optionId });
    onClose();
    onRemoved(optionName(option, position));
  }

  return (
    <DoneSheet title={`Option ${position + 1}`} onClose={onClose}>
      <Field
        label="Label"
        maxLength={limits.nameLength}
        value={option.label}
        onChangeText={(label) =>
          dispatch({ type: 'updateOption', optionId, patch: { label } }, `${optionId} label`)
        }
      />
      <Field
        multiline
        label="Description"
        placeholder="Why someone would choose this one"
        maxLength={limits.textLength}
        value={option.description ?? ''}
        onChangeText={(typed) =>
          dispatch(
            { type: 'updateOption', optionId, patch: { description: typed || null } },
            `${optionId} description`,
          )
        }
      />
      {options.length > 1 && (
        <SwitchRow
          label="Recommended"
          hint="The client sees it marked"
          value={recommendedOptionId === optionId}
          onChange={(on) =>
            dispatch({ type: 'setDetails', patch: { recommendedOptionId: on ? optionId : null } })
          }
        />
      )}
      <FieldFrame label="Photos" hint="The first is the option’s cover.">
        <EditedPhotos
          {...{ content, dispatch }}
          photoKeys={option.photoKeys}
          place={(photoKeys) => ({ type: 'updateOption', optionId, patch: { photoKeys } })}
        />
      </FieldFrame>
      {options.length < limits.options && (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            icon="content-copy"
            label="Copy as a new option"
            onPress={() => add(optionId)}
          />
          <Button
            grow
            variant="secondary"
            icon="plus"
            label="Add an empty option"
            onPress={() => add(null)}
          />
        </Row>
      )}
      {options.length > 1 && (
        <Button variant="dangerGhost" icon="trash-can-outline" label="Remove this option" onPress={remove} />
      )}
    </DoneSheet>
  );
}
