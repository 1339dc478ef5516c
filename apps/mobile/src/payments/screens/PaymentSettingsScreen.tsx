import { preferences } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { SettingsForm } from '@/company/components/SettingsForm';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { useCompany } from '@/session/company';
import { CardAccountCard } from '../components/CardAccountCard';

const settings = z.object({
  paymentInstructions: f.clearable(f.longText),
  payLink: f.clearable(f.webAddress),
  invoiceTermsDays: z
    .string()
    .min(1, 'Enter a number of days')
    .transform(Number)
    .pipe(preferences.shape.invoiceTermsDays),
});

export function PaymentSettingsScreen() {
  const { paymentInstructions, payLink, invoiceTermsDays } = useCompany();
  const form = useForm({
    resolver: zodResolver(settings),
    defaultValues: {
      paymentInstructions: paymentInstructions ?? '',
      payLink: payLink ?? '',
      invoiceTermsDays: String(invoiceTermsDays),
    },
  });
  const { control } = form;
  return (
    <SettingsForm title="Payments" subject="Payment settings" form={form}>
      <CardAccountCard />
      <Card title="Other ways to pay">
        <FormField
          control={control}
          name="paymentInstructions"
          label="Payment instructions"
          hint="Shown on invoices and in the portal, such as where to send a check."
          multiline
        />
        <FormField
          control={control}
          name="payLink"
          kind="url"
          label="Pay link"
          placeholder="https://"
          hint="Your own payment page. Record what arrives there on the invoice."
        />
      </Card>
      <Card title="Terms">
        <FormField
          control={control}
          name="invoiceTermsDays"
          kind="decimal"
          label="Days to pay"
          hint="For new invoices. A deposit is due at once."
        />
      </Card>
    </SettingsForm>
  );
}
