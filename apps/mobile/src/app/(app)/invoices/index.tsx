export { InvoicesScreen as default } from '@/invoices/screens/InvoicesScreen';
