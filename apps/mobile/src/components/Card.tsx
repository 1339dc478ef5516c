import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Stands opposite the title. */
  action?: ReactNode;
  /** No padding or gaps, for rows and pictures that reach the edges. */
  flush?: boolean;
  selected?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** The button's name; its text unless given. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, action, flush, selected, onPress, label, style, testID, children }: CardProps) {
  const styles = useStyles();
  const frame = {
    testID,
    style: [styles.card, flush ? styles.flush : styles.padded, selected && styles.selected, style],
  };
  const content = (
    <>
      {title ? (
        <Row justify="space-between" style={flush && styles.flushTitle}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} {...frame}>
      {content}
    </Touchable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  flushTitle: { paddingHorizontal: space.lg, paddingVertical: space.md },
  title: { flexShrink: 1 },
}));
