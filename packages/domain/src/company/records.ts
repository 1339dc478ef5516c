import * as z from 'zod';
import { isTimeZone } from '../calendar';
import { paymentSchedule, priceDisplays, taxes } from '../estimates/content';
import * as f from '../fields';
import { currencies } from '../money';

export const newCompany = z.object({
  name: f.requiredText('Enter the company’s name'),
  trade: f.requiredText('Enter a trade'),
  currency: z.enum(currencies, 'Choose USD or CAD'),
  timezone: f.shortText.refine(isTimeZone, 'Choose a time zone, like America/Chicago'),
});

const days = (min: number) =>
  z.int('Enter a whole number of days').min(min, `Enter ${min} or more`).max(365, 'Enter 365 or less');

const profile = {
  logoKey: f.mediaKey.nullable(),
  phone: f.phone.nullable(),
  email: f.email.nullable(),
  address: f.text(500).nullable(),
  licenceNumber: f.shortText.nullable(),
  taxNumber: f.shortText.nullable(),
};

/** What owners and managers may change. */
export const preferences = z.object({
  ...profile,
  terms: f.longText.nullable(),
  /** Null until someone decides; an empty list means that the company charges none. */
  taxes: taxes.nullable(),
  paymentSchedule,
  priceDisplay: z.enum(priceDisplays),
  validityDays: days(1),
  marginFloorPercent: f.percent.nullable(),
  estimateMessage: f.longText.nullable(),
  categoryOrder: z.array(f.shortText).max(5000),
  invoiceTermsDays: days(0),
  /** Days after sending. */
  followUpDays: z.array(days(1)).max(3, 'Send at most 3 follow-ups'),
  /** Days from the due date; negative is before it. */
  reminderDays: z.array(days(-365)).max(6, 'Send at most 6 reminders'),
  reviewRequests: z.boolean(),
  reviewUrl: f.webAddress.nullable(),
  reviewLinkForEveryone: z.boolean(),
});

/** What only the owner may change. */
export const billingSettings = z.object({
  paymentInstructions: f.longText.nullable(),
  payLink: f.webAddress.nullable(),
});

/** Changed by their own calls, because connecting and disconnecting have effects. */
const connections = z.object({
  paymentAccount: z.enum(['test', 'live']).nullable(),
  accountingConnected: z.boolean(),
});

const settings = z.object({ ...preferences.shape, ...billingSettings.shape, ...connections.shape });
export type CompanySettings = z.infer<typeof settings>;

export const defaultSettings: CompanySettings = {
  logoKey: null,
  phone: null,
  email: null,
  address: null,
  licenceNumber: null,
  taxNumber: null,
  terms: null,
  taxes: null,
  paymentSchedule: [
    {
      id: '00000000-0000-4000-8000-000000000030',
      name: 'Deposit',
      type: 'percent',
      value: '30',
      trigger: 'on_sign',
    },
    {
      id: '00000000-0000-4000-8000-000000000070',
      name: 'Final balance',
      type: 'percent',
      value: '70',
      trigger: 'on_complete',
    },
  ],
  priceDisplay: 'lines',
  validityDays: 30,
  marginFloorPercent: null,
  estimateMessage: null,
  categoryOrder: [],
  invoiceTermsDays: 14,
  followUpDays: [2, 5, 10],
  reminderDays: [-3, 0, 7],
  reviewRequests: true,
  reviewUrl: null,
  reviewLinkForEveryone: false,
  paymentInstructions: null,
  payLink: null,
  paymentAccount: null,
  accountingConnected: false,
};

export const companyInput = z
  .object({ ...newCompany.shape, ...preferences.shape, ...billingSettings.shape })
  .partial();
export type CompanyInput = z.infer<typeof companyInput>;

export const companyForField = z.object({ ...f.recordFields, ...newCompany.shape, ...profile });
export const company = z.object({ ...companyForField.shape, ...settings.shape });

/** Field workers get the profile alone; the app fills in the rest from `defaultSettings`. */
export type Company = z.infer<typeof company>;

const ownersAlone = [...billingSettings.keyof().options, 'currency'] as const;

/** Whether an edit needs the billing permission. Restating a present value does not. */
export const changesBilling = (before: Company, input: CompanyInput): boolean =>
  ownersAlone.some((key) => input[key] !== undefined && input[key] !== before[key]);
