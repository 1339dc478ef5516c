import { roleLabels } from '@crm/domain/permissions';
import { usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompany, useMember } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { BrandMark } from './BrandMark';
import { destinationsFor, isWithin } from './destinations';
import { openDestination } from './open-destination';
import { UnreadBadge } from './UnreadBadge';
import { useRole } from './useRole';
import { useUnreadCount } from './useUnreadCount';

export function SideRail() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const role = useRole();
  const company = useCompany();
  const member = useMember();
  const unread = useUnreadCount();
  const places = destinationsFor(role).filter(({ group }) => group === 'main');

  return (
    <View role="navigation" aria-label="Main" style={[styles.rail, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.brand}>
        <BrandMark size={32} />
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {company.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {member.name} · {roleLabels[role]}
          </Text>
        </Stack>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {places.map(({ path, label, icon }) => {
          const current = isWithin(pathname, path);
          const color = current ? 'brandText' : 'muted';
          return (
            <Touchable
              key={path}
              role="link"
              aria-current={current ? 'page' : undefined}
              style={[styles.link, current && styles.current]}
              onPress={() => openDestination(path)}
            >
              <Icon name={icon} color={color} />
              <Text variant={current ? 'strong' : 'body'} color={color} style={styles.label}>
                {label}
              </Text>
              {path === '/inbox' && <UnreadBadge count={unread} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  rail: { width: 224, borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.card },
  brand: { minHeight: size.header, paddingHorizontal: space.lg },
  links: { padding: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.brandSoft },
  label: { flex: 1 },
}));
