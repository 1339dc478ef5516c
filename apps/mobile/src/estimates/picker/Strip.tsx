import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row } from '@/components/Row';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';

/** A row that scrolls sideways, out into the gutters. A mouse cannot swipe, so on a wide screen it wraps. */
export function Strip({ children }: { children: ReactNode }) {
  const styles = useStyles();
  if (useIsWide())
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  wrapped: { rowGap: space.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, gap: space.sm, alignItems: 'center' },
}));
