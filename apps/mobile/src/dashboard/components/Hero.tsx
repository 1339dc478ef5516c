import { formatDay } from '@crm/domain/calendar';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompany, useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';

export function Hero() {
  const { hero } = useTheme();
  const styles = useStyles();
  const company = useCompany();
  const today = useToday();

  return (
    <LinearGradient
      colors={[hero.from, hero.to]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View style={styles.orb} />
      <Stack gap="lg" style={styles.column}>
        <Stack gap="xs" style={!company.name && styles.unknown}>
          <Text color="white">{formatDay(today, 'dddd, MMMM D')}</Text>
          <Text variant="hero" color="white" numberOfLines={2}>
            {company.name || '…'}
          </Text>
        </Stack>
        <Row wrap>
          <HeroButton solid label="New estimate" icon="plus" onPress={() => router.push('/estimates/new')} />
          <HeroButton
            label="Add lead"
            icon="account-plus-outline"
            onPress={() => router.push('/leads/new')}
          />
        </Row>
      </Stack>
    </LinearGradient>
  );
}

function HeroButton(props: { label: string; icon: IconName; solid?: boolean; onPress: () => void }) {
  const { hero, colors } = useTheme();
  const styles = useStyles();
  const ink = props.solid ? hero.to : colors.white;
  return (
    <Touchable
      aria-label={props.label}
      style={[styles.button, props.solid && styles.solid]}
      onPress={props.onPress}
    >
      <Icon name={props.icon} size={18} tint={ink} />
      <Text variant="strong" style={{ color: ink }}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, hero, radius, size, space }) => ({
  hero: {
    overflow: 'hidden',
    paddingVertical: space.xl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: hero.to,
  },
  orb: {
    position: 'absolute',
    top: -90,
    right: -60,
    width: 220,
    height: 220,
    borderRadius: radius.pill,
    backgroundColor: colors.whiteWash,
  },
  // Holds the room until the company, and with it the time zone, has arrived.
  unknown: { opacity: 0 },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.lg },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.whiteWash,
  },
  solid: { backgroundColor: colors.white, borderColor: colors.white },
}));
