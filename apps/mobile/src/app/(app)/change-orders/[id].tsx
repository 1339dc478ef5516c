export { ChangeOrderScreen as default } from '@/change-orders/screens/ChangeOrderScreen';
