import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerBoxProps extends FieldFrameProps {
  shown: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a field and opens a picker. */
export function PickerBox({
  shown,
  placeholder,
  icon,
  disabled,
  onPress,
  onClear,
  ...frame
}: PickerBoxProps) {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <Touchable
          aria-label={`${frame.label}: ${shown ?? placeholder}`}
          disabled={disabled}
          style={[styles.box, styles.grow, Boolean(frame.error) && styles.invalid]}
          onPress={onPress}
        >
          <Text variant="input" color={shown ? 'text' : 'muted'} numberOfLines={1} style={styles.grow}>
            {shown ?? placeholder}
          </Text>
          <Icon name={icon} />
        </Touchable>
        {shown && onClear && <IconButton icon="close" label={`Clear ${frame.label}`} onPress={onClear} />}
      </Row>
    </FieldFrame>
  );
}
