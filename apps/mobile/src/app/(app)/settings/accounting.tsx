export { AccountingScreen as default } from '@/accounting/screens/AccountingScreen';
