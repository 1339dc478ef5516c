import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles } from '@/theme/makeStyles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toast, useToast, type ToastMessage } from './toast';

const icons = {
  success: { name: 'check-circle', color: 'brandText' },
  error: { name: 'alert-circle', color: 'dangerText' },
  info: { name: 'information', color: 'muted' },
} as const;

export function ToastHost() {
  const { current } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    Toast.show({ type: 'message', autoHide: false });
    const timer = setTimeout(toast.hide, current.until - Date.now());
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  return (
    <Toast topOffset={top + 6} swipeable={false} config={{ message: () => <ToastCard {...current} /> }} />
  );
}

function ToastCard({ kind, message, action }: ToastMessage) {
  const styles = useStyles();
  return (
    <View role={kind === 'error' ? 'alert' : 'status'} style={[styles.card, !action && styles.passive]}>
      <Icon {...icons[kind]} />
      <Text variant="strong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          size="small"
          onPress={() => {
            toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    maxWidth: '88%',
    paddingHorizontal: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.sm },
}));
