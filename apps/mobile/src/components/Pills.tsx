import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';
import { Pill } from './Pill';
import { choiceState, type ChoiceGroupProps } from './Segmented';

/** A mouse cannot swipe sideways, so on wide screens up to this many pills wrap instead. */
const WRAP_AT_MOST = 24;

/** One choice from a row that scrolls sideways, out into the 16-point gutters, or wraps. */
export function Pills<Value extends string>(props: ChoiceGroupProps<Value> & { wrap?: boolean }) {
  const { label, options, value, onChange, tabs, disabled } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const wrap = props.wrap ?? (wide && options.length <= WRAP_AT_MOST);

  const group = (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, wrap && styles.wrap]}
    >
      {options.map(({ value: own, ...option }) => (
        <Pill
          key={own}
          {...option}
          {...choiceState(tabs, own === value)}
          filled={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );

  if (wrap) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={wide}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.gutters}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  gutters: { paddingHorizontal: space.lg },
}));
