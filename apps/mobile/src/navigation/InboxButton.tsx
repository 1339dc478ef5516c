import { router } from 'expo-router';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { UnreadBadge } from './UnreadBadge';
import { useUnreadCount } from './useUnreadCount';

export function InboxButton() {
  const styles = useStyles();
  const { name } = useMember();
  const unread = useUnreadCount();
  return (
    <Touchable
      aria-label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      style={styles.button}
      onPress={() => router.push('/inbox')}
    >
      <Avatar name={name} size={32} brand />
      <UnreadBadge count={unread} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size }) => ({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 0, right: -2 },
}));
