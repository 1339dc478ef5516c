export { InvoiceScreen as default } from '@/invoices/screens/InvoiceScreen';
