import { useRef, useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';
import { Pill } from './Pill';
import { choiceState, type ChoiceGroupProps } from './Segmented';

/** A mouse cannot swipe sideways, so on wide screens up to this many pills wrap instead. */
const WRAP_AT_MOST = 24;
/** The width of the narrowest phone inside its gutters. */
const ALWAYS_IN_VIEW = 288;
/** How much of the pill before shows, as a sign that there are more. */
const PEEK = 40;

/** One choice from a row that scrolls sideways, out into the 16-point gutters, or wraps. */
export function Pills<Value extends string>(props: ChoiceGroupProps<Value> & { wrap?: boolean }) {
  const { label, options, value, onChange, tabs, disabled } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const wrap = props.wrap ?? (wide && options.length <= WRAP_AT_MOST);
  const scroller = useRef<ScrollView>(null);
  const [opensOn] = useState(value);

  // A link may open on a choice that lies beyond the edge.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.x + layout.width > ALWAYS_IN_VIEW)
      scroller.current?.scrollTo({ x: layout.x - PEEK, animated: false });
  };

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
          onLayout={own === opensOn && own === value ? reveal : undefined}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );

  if (wrap) return group;
  return (
    <ScrollView
      ref={scroller}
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
