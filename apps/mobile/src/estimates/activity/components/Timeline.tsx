import { formatInstant } from '@crm/domain/calendar';
import type { Estimate } from '@crm/domain/estimates/records';
import { View } from 'react-native';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { eventLook } from '../events';

/** Newest first. */
export function Timeline({ estimate }: { estimate: Estimate }) {
  const styles = useStyles();
  const { timezone } = useCompany();
  const events = [...estimate.timeline].reverse();
  return (
    <View role="list" aria-label="Timeline">
      {events.map((event, index) => {
        const { title, icon, tone } = eventLook(event, estimate);
        const isLast = index === events.length - 1;
        return (
          <Row key={events.length - index} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <IconBadge name={icon} tone={tone} size={32} />
              {!isLast && <View style={styles.thread} />}
            </Stack>
            <Stack grow gap="none" style={!isLast && styles.spaced}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="muted">
                {formatInstant(event.at, timezone)}
              </Text>
              {event.detail ? <Text color="muted">{event.detail}</Text> : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.md },
}));
