import { formatDay } from '@crm/domain/calendar';
import { priceDisplayNames } from '@crm/domain/estimates/changes';
import type { EstimateContent, Milestone } from '@crm/domain/estimates/content';
import { formatMoney, formatPercent, ZERO } from '@crm/domain/money';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { countOf } from '@/components/count-of';
import { useCompany } from '@/session/company';
import { describeMeasure } from '../sheets/MeasureSheet';
import type { EditorPlace } from '../store/editor-place';

const TERMS_GLIMPSE = 90;

function describeMilestone({ name, type, value }: Milestone): string {
  const shares = {
    percent: formatPercent(value ?? ZERO),
    fixed: formatMoney(value ?? ZERO),
    remainder: 'the rest',
  };
  return `${name} ${shares[type]}`.trim();
}

function glimpse(text: string): string {
  const flat = text.trim().replace(/\s+/g, ' ');
  return flat.length > TERMS_GLIMPSE ? `${flat.slice(0, TERMS_GLIMPSE)}…` : flat;
}

interface DetailsCardProps {
  content: EstimateContent;
  /** Left out, the card is only to read, and shows only what was filled in. */
  show?: (place: EditorPlace) => void;
}

export function DetailsCard({ content, show }: DetailsCardProps) {
  const { validityDays } = useCompany();
  const { title, measures, paymentSchedule, priceDisplay, expiresAt, terms } = content;
  const rows: {
    place: EditorPlace['place'];
    icon: IconName;
    label: string;
    value?: string | null;
    blank?: string;
  }[] = [
    { place: 'title', icon: 'format-title', label: 'Title', value: title, blank: 'Name the job' },
    {
      place: 'measures',
      icon: 'ruler',
      label: 'Measurements',
      value: measures.map((measure) => `${measure.name} ${describeMeasure(measure)}`).join(' · '),
      blank: 'Measure once, and let quantities follow',
    },
    {
      place: 'schedule',
      icon: 'calendar-check-outline',
      label: 'Payment schedule',
      value: paymentSchedule.map(describeMilestone).join(' · ') || 'All on completion',
    },
    {
      place: 'priceDisplay',
      icon: 'eye-outline',
      label: 'What the client sees',
      value: priceDisplayNames[priceDisplay],
    },
    {
      place: 'expiry',
      icon: 'clock-outline',
      label: 'Valid through',
      value: expiresAt && formatDay(expiresAt),
      blank: `${countOf(validityDays, 'day')} from sending`,
    },
    {
      place: 'terms',
      icon: 'text-box-outline',
      label: 'Terms',
      value: terms && (show ? glimpse(terms) : terms),
      blank: 'Warranty, exclusions, how to pay',
    },
  ];

  return (
    <Card flush>
      {rows
        .filter(({ value }) => show ?? value)
        .map(({ place, icon, label, value, blank }, index) => (
          <ListRow
            key={place}
            icon={icon}
            title={label}
            subtitle={value || blank}
            divider={index > 0}
            onPress={show && (() => show({ place }))}
          />
        ))}
    </Card>
  );
}
