import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';

/** A row that scrolls sideways, out into the gutters. A mouse cannot swipe, so a wide screen shows its scroll bar. */
export function Strip({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={useIsWide()}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, gap: space.sm, alignItems: 'center' },
}));
