export { EditEntryScreen as default } from '@/pricebook/screens/EditEntryScreen';
