// The sheet's animation and gesture libraries are a quarter of the app, and no first screen needs them.
import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { Backdrop } from './Backdrop';
import { loadSoon } from './load-soon';
import type { PanelProps } from './RisingPanel';

let rising: ComponentType<PanelProps> | undefined;

async function load() {
  rising ??= (await import('./RisingPanel')).RisingPanel;
}

loadSoon(load);

export function PhonePanel(props: PanelProps) {
  // Changing panels would remount the content, so a sheet keeps the one that it opened with.
  const [Panel] = useState(() => rising ?? StillPanel);
  useEffect(() => loadSoon(load), []);
  return <Panel {...props} />;
}

/** Serves until the libraries have arrived, which without a connection can be never. */
function StillPanel({ tall, onClose, children }: PanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.room}>
      <Backdrop onPress={onClose} />
      <View style={[styles.panel, tall && styles.tall]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: space.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.form,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
}));
