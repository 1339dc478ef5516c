import { priceDisplayNames } from '@crm/domain/estimates/changes';
import { priceDisplays } from '@crm/domain/estimates/content';
import * as f from '@crm/domain/fields';
import { router } from 'expo-router';
import { Controller } from 'react-hook-form';
import { SettingsForm } from '@/company/components/SettingsForm';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FormField } from '@/components/FormField';
import { ListRow } from '@/components/ListRow';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { ScheduleEditor } from '../editor/components/ScheduleEditor';
import { TaxesEditor } from '../editor/components/TaxesEditor';
import { DEFAULT_MESSAGE } from '../sending/hooks/useSendForm';
import { useDefaultsForm } from './useDefaultsForm';

const displayChoices = priceDisplays.map((value) => ({ value, label: priceDisplayNames[value] }));

export function EstimateDefaultsScreen() {
  const form = useDefaultsForm();
  const { control } = form;

  return (
    <SettingsForm title="Estimate defaults" form={form}>
      <Text color="muted">New estimates start with these. What has been sent stays as it is.</Text>
      <Controller
        control={control}
        name="taxes"
        render={({ field: { value, onChange } }) => (
          <Card title="Taxes">
            {value?.length !== 0 && <TaxesEditor value={value ?? []} onChange={(taxes) => onChange(taxes)} />}
            {!value?.length && (
              <Checkbox
                label="We don’t charge tax"
                value={value !== null}
                onChange={(none) => onChange(none ? [] : null)}
              />
            )}
          </Card>
        )}
      />
      <Card title="Payment schedule">
        <Controller
          control={control}
          name="paymentSchedule"
          render={({ field }) => (
            <ScheduleEditor value={field.value} onChange={(schedule) => field.onChange(schedule)} />
          )}
        />
      </Card>
      <Card title="Prices">
        <Controller
          control={control}
          name="priceDisplay"
          render={({ field }) => (
            <Select
              label="What the client sees"
              options={displayChoices}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormField
          control={control}
          name="marginFloorPercent"
          kind="decimal"
          schema={f.percent}
          suffix="%"
          label="Margin floor"
          hint="Staff are warned when an option’s margin is under it."
        />
        <FormField
          control={control}
          name="validityDays"
          inputMode="numeric"
          suffix="days"
          label="Valid for"
          hint="Counted from the day it is sent."
          required
        />
      </Card>
      <Card title="Wording">
        <FormField
          control={control}
          name="terms"
          label="Terms"
          hint="Part of the contract that the client signs."
          multiline
        />
        <FormField
          control={control}
          name="estimateMessage"
          label="Message"
          hint="Goes with the link, by email or text."
          placeholder={DEFAULT_MESSAGE}
          multiline
        />
      </Card>
      <Card flush>
        <ListRow
          icon="file-star-outline"
          title="Templates"
          subtitle="Rename or delete them"
          onPress={() => router.push('/estimates/templates')}
        />
      </Card>
    </SettingsForm>
  );
}
