import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardRoom } from '@/components/KeyboardRoom';
import { makeStyles } from '@/theme/makeStyles';

/** A narrow column in the middle of a page that has no header. */
export function Centred({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardRoom>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View style={[styles.column, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          {children}
        </View>
      </ScrollView>
    </KeyboardRoom>
  );
}

const useStyles = makeStyles(({ space }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.lg },
}));
