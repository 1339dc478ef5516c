import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { optionName } from '@crm/domain/estimates/warnings';
import { limits } from '@crm/domain/limits';
import { useCallback } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { addTypedLine, EVERY_OPTION } from '../../picker/picking';
import type { OptionEditing } from '../editing';
import { LineRows } from '../lines/LineRows';

interface OptionLinesProps extends OptionEditing {
  onPick: (to: Destination) => void;
  onCompare: () => void;
}

/** The option in view: its lines, what can be done with it, and its add-ons. */
export function OptionLines({ content, dispatch, option, show, onPick, onCompare }: OptionLinesProps) {
  const styles = useStyles();
  const openLine = useCallback((lineId: string) => show({ place: 'lines', lineId }), [show]);
  const asAddOn: Destination = { ...EVERY_OPTION, list: 'addOns' };
  const name = optionName(option, content.options.indexOf(option));
  const small = { size: 'small', variant: 'secondary', grow: true } as const;

  const adding = (label: string, typedLabel: string, to: Destination) => (
    <Row gap="none" style={styles.adding}>
      <Button grow variant="ghost" icon="plus" label={label} style={styles.add} onPress={() => onPick(to)} />
      <IconButton
        icon="pencil-plus-outline"
        color="brandText"
        label={typedLabel}
        onPress={() => openLine(addTypedLine(dispatch, '', to))}
      />
      {to.list === 'lines' && (option.lines.length > 1 || option.addOns.length > 1) && (
        <IconButton
          icon="swap-vertical"
          color="brandText"
          label="Arrange lines"
          onPress={() => show({ place: 'arrange' })}
        />
      )}
    </Row>
  );

  return (
    <>
      <Card flush>
        <LineRows
          {...{ content, lines: option.lines, list: 'lines', onOpen: openLine }}
          onAddToSection={(section) => onPick({ ...EVERY_OPTION, section })}
        />
        {option.lines.length === 0 && (
          <Text color="muted" align="center" style={styles.empty}>
            No lines yet. Tap items in the pricebook, or type your own.
          </Text>
        )}
        <Divider />
        {adding('Add from pricebook', 'Type a line', EVERY_OPTION)}
      </Card>
      {content.options.length > 1 ? (
        <Row>
          <Button
            {...small}
            icon="pencil-outline"
            label={`Edit ${name}`}
            onPress={() => show({ place: 'option' })}
          />
          <Button {...small} icon="view-column-outline" label="Compare" onPress={onCompare} />
        </Row>
      ) : (
        <Button
          size="small"
          variant="secondary"
          icon="view-column-outline"
          label="Offer Good, Better and Best"
          onPress={() => dispatch({ type: 'growTo', count: limits.options })}
        />
      )}
      <Section title="Add-ons the client may tick">
        <Card flush>
          <LineRows content={content} lines={option.addOns} list="addOns" onOpen={openLine} />
          {option.addOns.length > 0 && <Divider />}
          {adding('Offer an add-on', 'Type an add-on', asAddOn)}
        </Card>
      </Section>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  adding: { paddingHorizontal: space.xs },
  add: { paddingHorizontal: 0 },
  empty: { padding: space.xl },
}));
