import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Abreast } from './Abreast';
import type { Choice } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The choice switches what the screen shows, instead of answering a question. */
  tabs?: boolean;
  disabled?: boolean;
}

export const choiceState = (tabs: boolean | undefined, chosen: boolean) =>
  tabs
    ? ({ role: 'tab', 'aria-selected': chosen } as const)
    : ({ role: 'radio', 'aria-checked': chosen } as const);

/** Two to four choices of equal width. A `detail` is set in bold under its label. */
export function Segmented<Value extends string>(props: ChoiceGroupProps<Value>) {
  const { label, options, value, onChange, tabs, disabled } = props;
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      <Abreast>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              {...choiceState(tabs, chosen)}
              disabled={disabled}
              style={[styles.segment, chosen && styles.chosen]}
              onPress={() => onChange(option.value)}
            >
              <Text
                variant={option.detail ? 'label' : 'strong'}
                color={chosen ? 'onBrand' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
              {option.detail ? (
                <Text variant="heading" color={chosen ? 'onBrand' : 'text'} align="center">
                  {option.detail}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </Abreast>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.search, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.brand },
}));
