import { clientView } from '@crm/domain/estimates/client-view';
import type { EstimateContent } from '@crm/domain/estimates/content';
import type { Estimate } from '@crm/domain/estimates/records';
import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney, isPositive } from '@crm/domain/money';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SplitRow } from '@/components/SplitRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { SignSheet } from '../../signing/components/SignSheet';
import { useAcceptance } from '../../signing/hooks/useAcceptance';
import { useChoice } from '../../signing/hooks/useChoice';
import { Offer } from './Offer';
import { PresentHero } from './PresentHero';
import { PriceSummary } from './PriceSummary';

interface PresentationProps {
  estimate: Estimate;
  content: EstimateContent;
  onLeave: () => void;
}

export function Presentation({ estimate, content, onLeave }: PresentationProps) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const company = useCompany();
  const view = useMemo(() => clientView(content), [content]);
  const choice = useChoice(view, estimate);
  const acceptance = useAcceptance(estimate.id, content);
  const [signing, setSigning] = useState(false);
  const { signature } = estimate;
  const pricing = choice?.pricing;
  const notes = [
    view.taxes.length > 0 && 'with tax',
    pricing && isPositive(pricing.dueOnSigning) && `${formatMoney(pricing.dueOnSigning)} due on signing`,
  ];

  return (
    <View style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      {/* The key returns the page to its top for the thanks. */}
      <ScrollView key={signature ? 'signed' : 'open'}>
        <PresentHero estimate={estimate} view={view} onLeave={onLeave} />
        <Stack style={styles.column}>
          {signature && (
            <EmptyState
              icon="check-decagram-outline"
              title={`Thank you, ${signature.name}`}
              message={`Your estimate is signed. Please hand this device back to ${company.name}.`}
              action={{ label: 'Finish', onPress: onLeave }}
            />
          )}
          {choice && (signature ? <PriceSummary choice={choice} /> : <Offer view={view} choice={choice} />)}
        </Stack>
      </ScrollView>
      {!signature && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <Stack gap="sm" style={styles.column}>
            {acceptance.obstacle && <Banner tone="neutral" message={acceptance.obstacle} />}
            {pricing && (
              <SplitRow>
                <Stack grow gap="none" aria-live="polite">
                  <Text variant="total" testID="presented-total">
                    {formatMoney(pricing.total)}
                  </Text>
                  <Text variant="caption" color="muted">
                    {joinFacts(...notes)}
                  </Text>
                </Stack>
                <Button
                  label="Review and sign"
                  disabled={acceptance.obstacle !== null}
                  onPress={() => setSigning(true)}
                />
              </SplitRow>
            )}
          </Stack>
        </View>
      )}
      {signing && choice && !signature && (
        <SignSheet
          choice={choice}
          terms={view.terms}
          acceptance={acceptance}
          onClose={() => setSigning(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
}));
