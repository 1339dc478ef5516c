import { formatDay } from '@crm/domain/calendar';
import type { ClientView } from '@crm/domain/estimates/client-view';
import type { Estimate } from '@crm/domain/estimates/records';
import { joinFacts } from '@crm/domain/join-facts';
import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Photo } from '@/media/Photo';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { useRecipient } from '../../shared/useRecipient';

interface PresentHeroProps {
  estimate: Estimate;
  view: ClientView;
  onLeave: () => void;
}

export function PresentHero({ estimate, view, onLeave }: PresentHeroProps) {
  const styles = useStyles();
  const { hero } = useTheme();
  const { top } = useSafeAreaInsets();
  const company = useCompany();
  const { name } = useRecipient(estimate);
  const validThrough = view.expiresAt ?? estimate.validThrough;
  const facts = [
    `Estimate${estimate.number === null ? '' : ` ${estimate.number}`} for ${name}`,
    validThrough && estimate.status !== 'signed' && `valid through ${formatDay(validThrough, 'MMM D')}`,
  ];

  return (
    <LinearGradient colors={[hero.from, hero.to]} style={[styles.hero, { paddingTop: top }]}>
      <Stack gap="xs" style={styles.column}>
        <Row>
          {company.logoKey ? (
            <Photo unmarked mediaKey={company.logoKey} fit="contain" style={styles.logo} />
          ) : null}
          <Text variant="strong" color="white" style={styles.company}>
            {company.name}
          </Text>
          <IconButton icon="lock-outline" label="Leave the presentation" color="white" onPress={onLeave} />
        </Row>
        <Text variant="hero" color="white" role="heading" aria-level={1}>
          {view.title || 'Your estimate'}
        </Text>
        <Text color="white">{joinFacts(...facts)}</Text>
      </Stack>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  hero: {
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.black,
  },
  column: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: space.sm,
  },
  logo: { width: 36, height: 36, borderRadius: radius.small, backgroundColor: colors.white },
  company: { flex: 1 },
}));
