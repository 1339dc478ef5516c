import { formatDay, addDays } from '@crm/domain/calendar';
import { offeredOptions } from '@crm/domain/estimates/client-view';
import { priceOption } from '@crm/domain/estimates/pricing';
import { optionName } from '@crm/domain/estimates/warnings';
import { limits } from '@crm/domain/limits';
import { formatMoney } from '@crm/domain/money';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Checkbox } from '@/components/Checkbox';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany, useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import type { useSendCheck } from '../hooks/useSendCheck';
import type { useSendForm } from '../hooks/useSendForm';
import { SendCheck } from './SendCheck';
import { TaxPrompt } from './TaxPrompt';

const channelLabels = { email: 'Email', sms: 'Text message' };

interface SendFormProps {
  estimateId: string;
  check: ReturnType<typeof useSendCheck>;
  form: ReturnType<typeof useSendForm>;
  onLeave: () => void;
}

export function SendForm({ estimateId, check: { blockers, warnings }, form, onLeave }: SendFormProps) {
  const { content, dispatch } = useEstimateDraft(estimateId);
  // The prompt stays while its rate is typed, although the first digit ends the warning.
  const [asksTax, setAsksTax] = useState(() => warnings.some(({ code }) => code === 'tax_never_set'));
  const blocked = blockers.length > 0;

  return (
    <>
      {!blocked && <Offer content={content} />}
      <SendCheck
        {...{ estimateId, blockers, onLeave }}
        warnings={warnings.filter(({ code }) => !(asksTax && code === 'tax_never_set'))}
      />
      {asksTax && <TaxPrompt content={content} dispatch={dispatch} onNoTax={() => setAsksTax(false)} />}
      {!blocked && (
        <>
          <Stack gap="xs">
            {form.choices.map(({ channel, available, chosen, detail }) => (
              <Checkbox
                key={channel}
                label={channelLabels[channel]}
                hint={detail}
                value={chosen}
                disabled={!available}
                onChange={(on) => form.choose(channel, on)}
              />
            ))}
          </Stack>
          {!form.hasChannel && (
            <Banner message="The server will send no message. You’ll get the link, to text or email from this device." />
          )}
          <Field
            multiline
            label="Message"
            hint="The link to the estimate follows it."
            maxLength={limits.textLength}
            value={form.message}
            onChangeText={form.setMessage}
          />
        </>
      )}
    </>
  );
}

/** A last look at what the client will be asked to pay. */
function Offer({ content }: { content: EstimateContent }) {
  const styles = useStyles();
  const { validityDays } = useCompany();
  const today = useToday();
  const offered = offeredOptions(content);
  return (
    <Stack gap="sm" style={styles.offer}>
      <Row wrap justify="space-around">
        {offered.map((option) => (
          <Stack key={option.id} gap="none" align="center" style={styles.option}>
            <Text variant="label" color="muted" align="center">
              {offered.length > 1 ? optionName(option, content.options.indexOf(option)) : 'Total'}
            </Text>
            <Text variant="heading">{formatMoney(priceOption(option, content.taxes).total)}</Text>
          </Stack>
        ))}
      </Row>
      <Text variant="caption" color="muted" align="center">
        {content.title} · valid through {formatDay(content.expiresAt ?? addDays(today, validityDays))}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  offer: { padding: space.md, borderRadius: radius.search, backgroundColor: colors.fill },
  option: { flexShrink: 1 },
}));
