import type { Href } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/makeStyles';
import { ChromeContext } from './chrome';
import { goBack } from './go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { usePageTitle } from './usePageTitle';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when there is no history. */
  backTo?: Href;
  /** Replaces going back. */
  onBack?: () => void;
  /** Icon buttons or a chip, on the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, backTo, onBack, actions }: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { leading, trailing } = use(ChromeContext);
  usePageTitle(title);

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {leading === undefined ? (
        <IconButton icon="chevron-left" label="Back" onPress={onBack ?? (() => goBack(backTo))} />
      ) : (
        leading
      )}
      <View style={[styles.titles, leading === null && styles.alone]}>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, minHeight: size.header, justifyContent: 'center', paddingRight: space.xs },
  alone: { paddingLeft: 20 },
}));
