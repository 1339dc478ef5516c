// The fields that travel to and from accounting: what each is called, what it holds and who may change it.
import type { Entity } from './records';

/**
 * "shared" may be changed on either side. "ours" may not, so a difference is reported. "context" only helps
 * to recognise a record, and "sent" is never read back.
 */
type Role = 'shared' | 'ours' | 'context' | 'sent';
export type ValueType =
  'id' | 'number' | 'currency' | 'text' | 'address' | 'email' | 'phone' | 'amount' | 'day' | 'category';

export interface Column<Name extends string = Field> {
  field: Name;
  heading: string;
  type: ValueType;
  role: Role;
  /** Other programs' headings for it, best first. */
  aliases: string[];
}

const column = <const Name extends string>(
  field: Name,
  heading: string,
  type: ValueType,
  role: Role,
  aliases = '',
): Column<Name> => ({ field, heading, type, role, aliases: aliases ? aliases.split(', ') : [] });

const ids = (aliases: string) => [
  column('id', 'CRM ID', 'id', 'context'),
  column('accountingId', 'Accounting ID', 'id', 'shared', `${aliases}, id, external id, list id`),
];

const CUSTOMER = 'customer name, customer full name, display name, client, client name, contact name';
const JOB = 'job name, job title, project, project name, customer:job, customer/project';
const currency = column('currency', 'Currency', 'currency', 'ours', 'currency code');

// prettier-ignore
const table = {
  customers: [
    ...ids('customer id, contact id, client id, customer no'),
    column('name', 'Name', 'text', 'shared', `customer, ${CUSTOMER}, full name, company name, company, nom`),
    column('email', 'Email', 'email', 'shared', 'email address, main email, courriel'),
    column('phone', 'Phone', 'phone', 'shared', 'phone number, phone numbers, main phone, telephone, mobile'),
    column('address', 'Address', 'address', 'shared', 'billing address, bill address, street address, street, address line 1, po address line 1, adresse'),
  ],
  jobs: [
    ...ids('job id, project id'),
    column('title', 'Job', 'text', 'shared', 'job name, job title, project, project name, title, name'),
    column('customer', 'Customer', 'text', 'context', CUSTOMER),
    column('address', 'Address', 'address', 'shared', 'job address, site address'),
    column('status', 'Status', 'text', 'sent'),
    column('contractValue', 'Contract value before tax', 'amount', 'ours', 'contract value'),
    currency,
  ],
  invoices: [
    ...ids('invoice id, transaction id'),
    column('number', 'Invoice number', 'number', 'ours', 'invoice no, invoice, number, num, no, doc number'),
    column('customer', 'Customer', 'text', 'context', `${CUSTOMER}, name`),
    column('job', 'Job', 'text', 'sent'),
    column('description', 'Description', 'text', 'sent'),
    column('date', 'Invoice date', 'day', 'ours', 'issue date, date, transaction date'),
    column('dueDate', 'Due date', 'day', 'ours'),
    currency,
    column('subtotal', 'Subtotal', 'amount', 'ours'),
    column('tax', 'Tax', 'amount', 'ours', 'tax total, total tax'),
    column('total', 'Total', 'amount', 'ours', 'invoice total, total amount, amount'),
    column('credits', 'Credits', 'amount', 'ours'),
    column('paid', 'Paid', 'amount', 'ours', 'amount paid, invoice amount paid'),
    column('lastPaidOn', 'Last paid on', 'day', 'sent'),
    column('refunded', 'Refunded', 'amount', 'ours'),
    column('balance', 'Balance', 'amount', 'ours', 'open balance, amount due, invoice amount due'),
    column('status', 'Status', 'text', 'sent'),
  ],
  expenses: [
    ...ids('expense id, transaction id'),
    column('date', 'Date', 'day', 'shared', 'expense date, transaction date, bill date, payment date'),
    column('vendor', 'Vendor', 'text', 'shared', 'vendor name, payee, supplier, merchant, fournisseur'),
    column('category', 'Category', 'category', 'shared', 'expense category, expense account, account'),
    column('amount', 'Amount', 'amount', 'shared', 'total, total amount, cost, montant'),
    currency,
    column('job', 'Job', 'text', 'context', JOB),
    column('customer', 'Customer', 'text', 'context', CUSTOMER),
    column('jobId', 'Job ID', 'id', 'ours', 'project id'),
  ],
};

export type Field = (typeof table)[Entity][number]['field'];
export const columnsOf: Record<Entity, readonly Column[]> = table;

/** Amounts are decimal text, and days are YYYY-MM-DD. */
export type Values = { [Name in Field]?: string | null };

/** A record as accounting gives it. A field that is blank or left out changes nothing. */
export interface PulledRecord extends Values {
  /** Its place in a spreadsheet. */
  row?: number;
  /** Why it could not be read. */
  error?: string;
}

/** Those in which a change on one side matters to the other. */
export const trackedColumns = (entity: Entity): Column[] =>
  columnsOf[entity].filter(({ role }) => role === 'shared' || role === 'ours');
