import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { tabsFor } from './destinations';
import { routePath } from './route-path';
import { useRole } from './useRole';

export function TabBar({ routeName }: { routeName: string }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const tabs = tabsFor(useRole());

  return (
    <View style={[styles.dock, { bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {tabs.map(({ path, label, icon }) => {
          const selected = routePath(routeName) === path;
          const color = selected ? 'brandText' : 'faint';
          return (
            <Touchable
              key={path}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              style={styles.tab}
              onPress={() => router.navigate(path)}
            >
              <Icon name={icon} size={22} color={color} />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
              <View style={[styles.dash, selected && styles.shown]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '92%',
    maxWidth: 480,
    minHeight: size.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  // Longer labels get more room, so that five fit on the narrowest phone.
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 6,
  },
  dash: { width: 14, height: 4, borderRadius: radius.pill },
  shown: { backgroundColor: colors.accent },
}));
