import { joinFacts } from '@crm/domain/join-facts';
import { router, usePathname } from 'expo-router';
import { useOnline } from '@/api/connection';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { countChanges, useOutboxCounts } from './outbox';
import { useSyncError } from './sync';

/** Under the header while the server is out of reach or something is stuck. It leads to the Sync screen. */
export function OfflineStrip() {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const online = useOnline();
  const isFailing = useSyncError() !== null;
  const { waiting, attention } = useOutboxCounts();
  const isOnSyncScreen = usePathname() === '/sync';
  const isStalled = isFailing && waiting > 0;
  if (isOnSyncScreen || (online && attention === 0 && !isStalled)) return null;

  const words = joinFacts(
    !online && 'Offline',
    attention > 0 && `${countChanges(attention)} ${attention === 1 ? 'needs' : 'need'} attention`,
    attention === 0 && (waiting > 0 ? `${countChanges(waiting)} waiting to send` : 'You can keep working'),
  );
  const { text, fill } = online ? tones.warning : { text: colors.white, fill: colors.offline };

  return (
    <Touchable
      role="link"
      aria-label={words}
      style={[styles.strip, { backgroundColor: fill }]}
      onPress={() => router.push('/sync')}
    >
      <Icon name={online ? 'alert-outline' : 'cloud-off-outline'} size={16} tint={text} />
      <Text variant="label" style={[styles.words, { color: text }]}>
        {words}
      </Text>
      <Icon name="chevron-right" size={16} tint={text} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
}));
