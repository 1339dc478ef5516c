export { PaymentSettingsScreen as default } from '@/payments/screens/PaymentSettingsScreen';
