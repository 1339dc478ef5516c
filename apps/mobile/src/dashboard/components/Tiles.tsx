import type { Dashboard } from '@crm/contract/areas/dashboard';
import { formatMoney } from '@crm/domain/money';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import { Icon, type IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/tokens';

export function Tiles({ figures: { activeJobs, openEstimates, unpaid, overdue } }: { figures: Dashboard }) {
  return (
    <Row wrap gap="md" align="stretch">
      <Pair>
        <Tile
          label="Active jobs"
          icon="briefcase-outline"
          tone="success"
          figure={String(activeJobs.count)}
          detail={`${formatMoney(activeJobs.total)} before tax`}
          href="/jobs?status=active"
        />
        <Tile
          label="Open estimates"
          icon="file-document-outline"
          tone="purple"
          figure={String(openEstimates.count)}
          detail={`Worth ${formatMoney(openEstimates.total)}`}
          href="/estimates?status=open"
        />
      </Pair>
      <Pair>
        <Tile
          label="Unpaid"
          icon="receipt-text-outline"
          tone="warning"
          figure={formatMoney(unpaid.total)}
          detail={countOf(unpaid.count, 'invoice')}
          href="/invoices?status=unpaid"
        />
        <Tile
          label="Overdue"
          icon="clock-alert-outline"
          tone="danger"
          figure={formatMoney(overdue.total)}
          detail={countOf(overdue.count, 'invoice')}
          href="/invoices?status=overdue"
        />
      </Pair>
    </Row>
  );
}

/** Pairs wrap as one, so the tiles stand four or two across and never three. */
function Pair({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="stretch" style={useStyles().pair}>
      {children}
    </Row>
  );
}

interface TileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  figure: string;
  detail: string;
  href: Href;
}

const LONG_FIGURE = 10;

function Tile({ label, icon, tone, figure, detail, href }: TileProps) {
  const styles = useStyles();
  return (
    <Card label={`${label}: ${figure}, ${detail}`} style={styles.tile} onPress={() => router.navigate(href)}>
      <Row justify="space-between">
        <IconBadge name={icon} tone={tone} size={32} />
        <Icon name="chevron-right" size={18} color="faint" />
      </Row>
      <Stack gap="none">
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text variant={figure.length > LONG_FIGURE ? 'title' : 'total'}>{figure}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ shadow, space }) => ({
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  tile: { flex: 1, padding: space.md, gap: space.sm, boxShadow: shadow.card },
}));
