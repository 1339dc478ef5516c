// The small sheets behind the rows of the details card.
import { addDays } from '@crm/domain/calendar';
import { priceDisplayNames } from '@crm/domain/estimates/changes';
import { priceDisplays } from '@crm/domain/estimates/content';
import type { PriceDisplay } from '@crm/domain/estimates/content';
import { limits } from '@crm/domain/limits';
import { View } from 'react-native';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pills } from '@/components/Pills';
import { countOf } from '@/components/count-of';
import { useCompany, useToday } from '@/session/company';
import { SitePhotos } from '../components/EditedPhotos';
import type { SheetProps } from '../editing';
import { DoneSheet } from './DoneSheet';
import { MakeDefault } from './MakeDefault';

export function TitleSheet({ content, dispatch, onClose }: SheetProps) {
  return (
    <DoneSheet title="Name the job" onClose={onClose}>
      <Field
        autoFocus
        required
        selectTextOnFocus
        label="Title"
        placeholder="Water heater replacement"
        maxLength={limits.nameLength}
        value={content.title}
        onChangeText={(title) => dispatch({ type: 'setDetails', patch: { title } }, 'title')}
        onSubmitEditing={onClose}
      />
    </DoneSheet>
  );
}

export function TermsSheet({ content: { terms }, dispatch, onClose }: SheetProps) {
  const company = useCompany();
  return (
    <DoneSheet title="Terms" onClose={onClose}>
      <Field
        multiline
        numberOfLines={10}
        autoFocus={!terms}
        label="Terms"
        hint="The client accepts these by signing."
        maxLength={limits.textLength}
        value={terms ?? ''}
        onChangeText={(typed) => dispatch({ type: 'setDetails', patch: { terms: typed || null } }, 'terms')}
      />
      {terms !== null && terms !== company.terms && <MakeDefault settings={{ terms }} />}
    </DoneSheet>
  );
}

const SOON_DAYS = [7, 14, 60];

export function ExpirySheet({ content: { expiresAt }, dispatch, onClose }: SheetProps) {
  const { validityDays } = useCompany();
  const today = useToday();
  const setExpiry = (day: string | null) =>
    dispatch({ type: 'setDetails', patch: { expiresAt: day || null } }, 'expiry');
  return (
    <DoneSheet title="How long it is valid" onClose={onClose}>
      <Pills
        wrap
        label="Usual periods"
        options={[
          { value: '', label: `${countOf(validityDays, 'day')} from sending` },
          ...SOON_DAYS.map((days) => ({ value: addDays(today, days), label: `${days} days from today` })),
        ]}
        value={expiresAt ?? ''}
        onChange={setExpiry}
      />
      <DateField
        label="Valid through"
        value={expiresAt}
        error={expiresAt !== null && expiresAt < today ? 'This date has passed' : null}
        min={today}
        onChange={setExpiry}
        onClear={() => setExpiry(null)}
      />
    </DoneSheet>
  );
}

const priceDisplayHints: Record<PriceDisplay, string> = {
  lines: 'Quantities, unit prices and amounts',
  sections: 'The lines without prices, and one amount for each section',
  total: 'The lines without prices, and one amount for the whole option',
};

export function PriceDisplaySheet({ content, dispatch, onClose }: SheetProps) {
  return (
    <DoneSheet title="What the client sees" onClose={onClose}>
      <View role="radiogroup" aria-label="Prices shown">
        {priceDisplays.map((priceDisplay) => {
          const chosen = priceDisplay === content.priceDisplay;
          return (
            <ListRow
              key={priceDisplay}
              flush
              role="radio"
              aria-checked={chosen}
              chevron={false}
              title={priceDisplayNames[priceDisplay]}
              subtitle={priceDisplayHints[priceDisplay]}
              leading={
                <Icon
                  name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  color={chosen ? 'brand' : 'faint'}
                />
              }
              onPress={() => dispatch({ type: 'setDetails', patch: { priceDisplay } })}
            />
          );
        })}
      </View>
    </DoneSheet>
  );
}

export function SitePhotosSheet({ content, dispatch, onClose }: SheetProps) {
  return (
    <DoneSheet title="Site photos" onClose={onClose}>
      <SitePhotos content={content} dispatch={dispatch} />
    </DoneSheet>
  );
}
